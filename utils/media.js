import { t } from 'i18next';

export const formatClipLength = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The author's description of a picture or, failing that, its place in the set. */
export function describeSlide(media, index) {
  const { kind, description } = media[index];
  return description || t(`media:slide.${kind}`, { number: index + 1, count: media.length });
}

/** A picture's size when it fits inside `frame` (`choose` is `Math.min`) or covers it (`Math.max`). */
export function scaleTo({ width, height }, frame, choose) {
  const scale = choose(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

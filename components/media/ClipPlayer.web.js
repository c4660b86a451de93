import { useEffect, useRef } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

// expo-video drops the promise of `play()`, whose rejections are routine in a browser and would surface as faults.
export function ClipPlayer({ source, playing, muted, loop, controls, contentFit, onEnd, onProgress, onError }) {
  const video = useRef(null);

  useEffect(() => {
    const element = video.current;
    if (!playing) return element.pause();
    element.play().catch((error) => {
      // Sound needs a tap first. Any other cause is a pause that came sooner, or also raises `error`.
      if (error.name !== 'NotAllowedError') return;
      element.muted = true;
      element.play().catch(() => {});
    });
  }, [playing]);

  return (
    <video
      ref={video}
      src={source}
      muted={muted}
      loop={loop}
      controls={controls}
      controlsList="nodownload noremoteplayback"
      playsInline
      disablePictureInPicture
      style={{ ...FILL, objectFit: contentFit, pointerEvents: controls ? 'auto' : 'none' }}
      onEnded={() => onEnd?.()}
      onTimeUpdate={({ target }) => target.duration && onProgress?.(target.currentTime / target.duration)}
      onError={({ target }) => onError(target.error)}
    />
  );
}

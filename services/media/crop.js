import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_SIZES } from '../../rules/media';

/** Cuts a square out of a photo. `left` and `top` are fractions of its width and height, `side` of its shorter side. */
export async function cropSquare(local, { left, top, side }) {
  const editing = ImageManipulator.manipulate(local.uri);
  const whole = await editing.renderAsync();
  const length = Math.max(1, Math.floor(side * Math.min(whole.width, whole.height)));
  const within = (fraction, extent) => Math.max(0, Math.min(Math.round(fraction * extent), extent - length));

  editing.crop({
    originX: within(left, whole.width),
    originY: within(top, whole.height),
    width: length,
    height: length,
  });
  if (length > PHOTO_SIZES.small) editing.resize({ width: PHOTO_SIZES.small });
  const square = await editing.renderAsync();
  const { uri, width, height } = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
  return { uri, width, height, kind: 'photo', durationSec: null, mimeType: 'image/jpeg' };
}

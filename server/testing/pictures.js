import sharp from 'sharp';

/** A plain JPEG. `shape` can add to the sharp pipeline, to set metadata for instance. */
export function plainPhoto({ width = 64, height = 64, background = 'teal', shape = (image) => image } = {}) {
  return shape(sharp({ create: { width, height, channels: 3, background } }).jpeg()).toBuffer();
}

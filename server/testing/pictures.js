import sharp from 'sharp';

/** A plain JPEG. `shape` can add to the sharp pipeline, to set metadata for instance. */
export function plainPhoto({ width = 64, height = 64, background = 'teal', shape = (image) => image } = {}) {
  return shape(sharp({ create: { width, height, channels: 3, background } }).jpeg()).toBuffer();
}

/** Three frames of flat colour, as a GIF. */
export function animatedPhoto({ side = 32 } = {}) {
  const frames = [40, 130, 220].map((grey) => Buffer.alloc(side * side * 3, grey));
  return sharp(Buffer.concat(frames), {
    raw: { width: side, height: side * frames.length, channels: 3, pageHeight: side },
  })
    .gif({ delay: [80, 80, 80] })
    .toBuffer();
}

/** Noise, so that it weighs and decodes like a camera's photo. */
export const grainyPhoto = (width, height) =>
  sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 12 } } })
    .jpeg({ quality: 90 })
    .toBuffer();

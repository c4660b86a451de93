import sharp from 'sharp';

import { MEDIA_LIMITS, PHOTO_SIZES } from '../../../../rules/media.js';

const LONGEST_ANIMATED_SIDE = 640;
const PLACEHOLDER_SIDE = 20;
// A higher effort takes twice as long for a few per cent.
const WEBP = { quality: 80, effort: 2 };
// Phones write JPEGs that raise harmless warnings. Pixels are counted here, before any is decoded.
const READING = { failOn: 'error', limitInputPixels: false };

const within = (image, side) => image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

async function encodeSizes(open, longestSide = Infinity) {
  const sizes = {};
  for (const [size, side] of Object.entries(PHOTO_SIZES)) {
    sizes[size] = await within(open(), Math.min(side, longestSide)).webp(WEBP).toBuffer();
  }
  const { width, height } = await sharp(sizes.full).metadata();
  const tiny = await within(sharp(sizes.thumb), PLACEHOLDER_SIDE).blur(1.2).webp({ quality: 50 }).toBuffer();
  return { sizes, width, height, placeholder: `data:image/webp;base64,${tiny.toString('base64')}` };
}

/** Decodes once. Bare pixels carry no metadata into any size. */
async function encodeStill(image) {
  const { data, info } = await within(image, PHOTO_SIZES.full)
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return encodeSizes(() => sharp(data, { raw: { width, height, channels } }));
}

/** sharp reads a HEIC file's header, but has no decoder for its pixels. */
async function cleanHeic(buffer) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer });
  try {
    if (images[0].width * images[0].height > MEDIA_LIMITS.pixels) return { refusal: 'pixels' };
    const { data, width, height } = await images[0].decode();
    return await encodeStill(sharp(data, { raw: { width, height, channels: 4 } }));
  } finally {
    images.dispose();
  }
}

export async function cleanPhoto(bytes, mimeType) {
  if (mimeType.startsWith('image/hei')) return cleanHeic(bytes);

  const { format, width, height, pages = 1, isProgressive } = await sharp(bytes, READING).metadata();
  // Only a baseline JPEG can be shrunk while it is read, in little memory.
  const mostPixels = format === 'jpeg' && !isProgressive ? MEDIA_LIMITS.jpegPixels : MEDIA_LIMITS.pixels;
  if (width * height * pages > mostPixels) return { refusal: 'pixels' };

  if (pages === 1) return encodeStill(sharp(bytes, READING).autoOrient());
  return encodeSizes(() => sharp(bytes, { ...READING, animated: true }), LONGEST_ANIMATED_SIDE);
}

import { z } from 'zod';

import { id } from './fields.js';
import { line } from './text.js';

const MEGABYTE = 1024 * 1024;

/** Above what phones produce: a 200-megapixel JPEG, a 50-megapixel HEIC, a minute of 4K at 60 frames a second. */
export const MEDIA_LIMITS = {
  bytes: { photo: 60 * MEGABYTE, video: 600 * MEGABYTE },
  jpegPixels: 210e6,
  pixels: 65e6,
  clipSeconds: 60,
};

/** The longest side of each stored size, in pixels. */
export const PHOTO_SIZES = { full: 2048, small: 1080, thumb: 320 };

// A recording that was stopped at the limit measures a little more.
export const isClipTooLong = (seconds) => Math.round(seconds) > MEDIA_LIMITS.clipSeconds;

export const MEDIA_REFUSALS = {
  photo: `A photo can be at most ${MEDIA_LIMITS.bytes.photo / MEGABYTE} MB.`,
  video: `A clip can be at most ${MEDIA_LIMITS.bytes.video / MEGABYTE} MB.`,
  pixels: 'This picture has too many pixels. Choose a smaller one.',
  length: `A clip can be at most ${MEDIA_LIMITS.clipSeconds} seconds long.`,
  type: 'Choose a photo (JPEG, PNG, WebP, GIF or HEIC) or a clip (MP4 or MOV).',
  damaged: 'This file is damaged and cannot be read. Choose another.',
};

export const mediaQuery = z.object({ size: z.enum(Object.keys(PHOTO_SIZES)).optional() });

export const gifId = z.string().regex(/^[a-z0-9-]{1,64}$/, 'This is not a known GIF.');

export const newGif = z.strictObject({
  mediaId: id,
  title: line({ min: 1, max: 40 }),
  keywords: line({ max: 200 }).default(''),
});

import sharp from 'sharp';

import { clipOf } from '../../server/testing/clips.js';
import { faceSvg } from './drawings/face.js';
import { landscapeSvg } from './drawings/landscape.js';

const CLIP = { width: 432, height: 768, seconds: 3 };
const CLIP_FRAMES = 24;

const render = (svg) => sharp(Buffer.from(svg));
const toJpeg = (svg) => render(svg).jpeg({ quality: 92 }).toBuffer();

/** A drawn face. An `accountType` suits the drawing to it, and gives a couple two faces. */
export const drawAvatar = (seed, { accountType } = {}) => toJpeg(faceSvg(seed, accountType));

/** `type` is a type of place; without one, the seed chooses. */
export const drawLandscape = (seed, { type, width = 1200, height = 900 } = {}) =>
  toJpeg(landscapeSvg(seed, { type, width, height }));

export function drawClip(seed, { type = 'beach' } = {}) {
  const frameAt = (_, frame) => render(landscapeSvg(seed, { ...CLIP, type, phase: frame / CLIP_FRAMES }));
  return clipOf(Array.from({ length: CLIP_FRAMES }, frameAt), CLIP);
}

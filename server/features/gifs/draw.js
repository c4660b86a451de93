import { createRequire } from 'node:module';

import sharp from 'sharp';

import { GIF_SIDE } from './catalogue.js';

const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json');

const FRAMES = 20;
const FRAME_MS = 60;
const GROUNDS = ['#DDF7F8', '#CFE8FB', '#FFE9DD', '#E1F5E6', '#ECE4FA'];
const SPARKS = [
  [-18, -16],
  [18, -18],
  [20, 8],
  [-20, 11],
  [4, -21],
];

// SVG transforms about the centre, for an angle that goes once round in each loop. An emoji is 32 units wide.
const MOTIONS = {
  wave: (angle) => `rotate(${16 * Math.sin(2 * angle)} 3 13)`,
  sway: (angle) => `rotate(${10 * Math.sin(angle)} 0 10)`,
  shake: (angle) => `translate(${0.8 * Math.sin(3 * angle)} 0) rotate(${7 * Math.sin(3 * angle)})`,
  bounce: (angle) =>
    `translate(0 ${3 - 6 * Math.abs(Math.sin(angle))}) scale(1 ${0.94 + 0.08 * Math.abs(Math.sin(angle))})`,
  pulse: (angle) => `scale(${0.98 + 0.12 * Math.sin(angle)})`,
  float: (angle) => `translate(${Math.cos(angle)} ${2 * Math.sin(angle)}) rotate(${3 * Math.cos(angle)})`,
  spin: (angle) => `rotate(${(angle * 180) / Math.PI})`,
};

function drawFrame({ id, motion, position }, frame) {
  const angle = (2 * Math.PI * frame) / FRAMES;
  const sparks = SPARKS.map(([x, y], spark) => {
    const scale = 0.7 + 0.5 * Math.sin(angle + spark * 2.5);
    return `<path transform="translate(${x} ${y}) scale(${scale})" d="M0-2Q0 0 2 0Q0 0 0 2Q0 0-2 0Q0 0 0-2" fill="#FFB800"/>`;
  });
  return `<g transform="scale(${GIF_SIDE / 48}) translate(24 ${24 + frame * 48})">
    <rect x="-24" y="-24" width="48" height="48" fill="${GROUNDS[position % GROUNDS.length]}"/>${sparks.join('')}
    <g transform="${MOTIONS[motion](angle)} scale(0.95) translate(-16 -16)">${icons[id].body}</g></g>`;
}

/** Runs in a worker. The frames are drawn as one tall strip, and WebP encodes them five times as fast as GIF. */
export default async function drawGif(entry) {
  const [width, height] = [GIF_SIDE, GIF_SIDE * FRAMES];
  const frames = Array.from({ length: FRAMES }, (_, frame) => drawFrame(entry, frame));
  const strip = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${frames.join('')}</svg>`;
  const pixels = await sharp(Buffer.from(strip)).removeAlpha().raw().toBuffer();
  return sharp(pixels, { raw: { width, height, channels: 3, pageHeight: GIF_SIDE } })
    .webp({ delay: Array(FRAMES).fill(FRAME_MS), quality: 85, effort: 0 })
    .toBuffer();
}

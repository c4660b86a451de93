import { diceFor, times } from './dice.js';

const LIGHTS = [
  {
    sky: ['#3E92DB', '#A9DBF2', '#FFF1D2'],
    sun: '#FFFBE8',
    hills: ['#9CC4DC', '#6FA9B8', '#3F8C84'],
    water: ['#1F9FC4', '#6FDDD6'],
    sand: '#F6DFAE',
    grass: '#6DB36B',
    dark: '#1D5B4F',
  },
  {
    sky: ['#5A62B5', '#F29C8A', '#FFDC9A'],
    sun: '#FFF3C4',
    hills: ['#D68C98', '#9C6592', '#5C4678'],
    water: ['#F3AE8E', '#4F6FAE'],
    sand: '#EBC195',
    grass: '#6B7F5A',
    dark: '#2E2A4D',
  },
  {
    sky: ['#69B7CF', '#CDEBE0', '#FFE5B8'],
    sun: '#FFFFFF',
    hills: ['#B2D2C9', '#7DB3A4', '#4A8D78'],
    water: ['#8FD3D0', '#2AA3B3'],
    sand: '#F8E6C0',
    grass: '#8DBF6A',
    dark: '#24584A',
  },
];

// Each figure stands on the origin and is about 20 units tall.
const FIGURES = {
  pine: ({ dark }) => `<path d="M0-24l5 9H3l4.5 7H4l5 6.5H1V1h-2v-2.5h-8l5-6.5h-3.5L-3-15h-2z" fill="${dark}"/>`,
  palm: ({ dark }) =>
    `<g fill="${dark}"><path d="M-1 0Q-1-14 3-24h1Q1-13 1 0z"/>${times(7, (leaf) => `<path transform="translate(3.5 -24) rotate(${-205 + leaf * 38})" d="M0 0Q6-4 12 1Q6-.8 0 0z"/>`)}</g>`,
  parasol: () =>
    `<ellipse cx="2" rx="9" ry="1.2" opacity=".12"/><g transform="rotate(-8)"><path d="M-.25 0v-14h.5V0z" fill="#7A5B43"/><path d="M-10-11Q0-22 10-11z" fill="#F26B55"/><path d="M-4-11Q-3-15 0-16.5Q3-15 4-11z" fill="#FFF"/></g>`,
  tent: () =>
    `<path d="M-11 0L-3-12H7L14 0z" fill="#E0713F"/><path d="M-11 0L-3-12L5 0z" fill="#F7A24F"/><path d="M-6 0L-3-8L0 0z" fill="#5A3424"/>`,
  cabin: () =>
    `<path d="M4-19h2.5v7H4z" fill="#6B6460"/><path d="M-10 0v-10l10-6 10 6V0z" fill="#A8683F"/><path d="M-12-9L0-18 12-9l-1 1.2L0-15.5-11-7.8z" fill="#4A3327"/><path d="M-6-8h4.5v8H-6z" fill="#4A3327"/><path d="M2-8h5v4H2z" fill="#FFE08A"/>`,
  villa: () =>
    `<path d="M-13 0v-10h11v-5h13V0z" fill="#FFF8EE"/><path d="M-14.5-10l2-3H-2v3zM-3.5-15l2.5-3h11l2.5 3z" fill="#D5673F"/>${times(4, (arch) => `<path transform="translate(${-11 + arch * 5.6})" d="M0 0v-5a1.6 1.6 0 0 1 3.2 0V0z" fill="#3C8FB0"/>`)}`,
  steam: () =>
    times(
      3,
      (wisp) =>
        `<path transform="translate(${wisp * 7 - 7})" d="M0 0q-3-4 0-8t0-8" fill="none" stroke="#fff" stroke-opacity=".6" stroke-width="1.6" stroke-linecap="round"/>`,
    ),
};

// The ground in front, the tree beside it and what stands in the middle.
const SCENES = {
  beach: ['sand', 'palm', 'parasol'],
  resort: ['sand', 'palm', 'villa'],
  campground: ['grass', 'pine', 'tent'],
  club: ['grass', 'pine', 'villa'],
  hot_spring: ['grass', 'pine', 'steam'],
  sauna: ['grass', 'pine', 'cabin'],
};

const gradient = (id, colours) =>
  `<linearGradient id="${id}" x2="0" y2="1">${colours.map((colour, stop) => `<stop offset="${stop / (colours.length - 1)}" stop-color="${colour}"/>`).join('')}</linearGradient>`;

/** A filled outline from left to right, `heightAt(x)` from the top. */
const outline = (heightAt, bottom, fill) =>
  `<path d="M0 ${bottom}${times(101, (x) => `L${x} ${heightAt(x).toFixed(2)}`)}V${bottom}z" fill="${fill}"/>`;

/** The picture is 100 units wide. `phase`, from 0 to 1, moves the water and the clouds through one loop. */
export function landscapeSvg(seed, { type, width, height, phase = 0 }) {
  const { between, oneOf } = diceFor(`landscape ${seed}`);
  const light = oneOf(LIGHTS);
  const [ground, tree, centrepiece] = SCENES[type] ?? oneOf(Object.values(SCENES));
  const foot = (100 * height) / width;
  const [horizon, shore, unit] = [foot * 0.5, foot * 0.68, Math.min(foot / 85, 1.4)];
  const sun = { x: between(25, 75), y: horizon * between(0.4, 0.62) };
  const swell = Math.sin(phase * 2 * Math.PI);
  const flipped = between(0, 1) < 0.5;

  const clouds = times(4, () => {
    const place = `translate(${between(5, 95) + swell} ${horizon * between(0.15, 0.65)}) scale(${between(0.6, 1.2) * unit})`;
    return `<path transform="${place}" d="M-10 0a3 3 0 0 1 4-3a5 5 0 0 1 9-1.5a3.5 3.5 0 0 1 7 4.5z" fill="#fff" opacity=".6"/>`;
  });
  const hills = light.hills.map((colour, layer) => {
    const [shift, stretch] = [between(0, 6), between(9, 15)];
    // A coast falls away into the open sea.
    const fall = (x) => (ground === 'sand' ? Math.max(0, 1 - (x / (62 - layer * 14)) ** 2) : 1);
    const rise = (x) =>
      (16 - layer * 5) * unit * (1 + 0.3 * Math.sin(x / stretch + shift) + 0.1 * Math.sin(x / 4 + shift * 2));
    return outline((x) => horizon - rise(x) * fall(x), horizon + 0.2, colour);
  });
  const glints = times(22, (glint) => {
    const depth = between(0.04, 1);
    const x = sun.x + between(-1, 1) * (5 + depth * 30) + 1.5 * Math.sin(phase * 2 * Math.PI + glint);
    return `<rect x="${x}" y="${horizon + depth * (shore - horizon)}" width="${2 + depth * 6}" height=".4" rx=".2" fill="#fff" opacity=".45"/>`;
  });
  const bend = between(0, 6);
  const shoreAt = (x) => shore + 2.5 * unit * Math.sin(x / 17 + bend);
  const stand = (figure, x, y, scale) =>
    `<g transform="translate(${x} ${y}) scale(${scale * unit})">${FIGURES[figure](light)}</g>`;
  const [middle, base] = [between(50, 62), shore + (foot - shore) * 0.42];
  const pool = `<ellipse cx="${middle}" cy="${base}" rx="${20 * unit}" ry="${4.5 * unit}" fill="#7FE3DE" stroke="#8B9199" stroke-width="1.8"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 ${foot}">
    ${gradient('sky', light.sky)}${gradient('water', light.water)}
    <g transform="${flipped ? 'matrix(-1 0 0 1 100 0)' : 'scale(1)'}">
      <rect width="100" height="${horizon + 1}" fill="url(#sky)"/>
      ${times(3, (ring) => `<circle cx="${sun.x}" cy="${sun.y}" r="${(5 + ring * 4) * unit}" fill="${light.sun}" opacity="${ring ? 0.16 : 1}"/>`)}
      ${clouds}<rect y="${horizon}" width="100" height="${shore - horizon + 5 * unit}" fill="url(#water)"/>${hills.join('')}${glints}
      ${outline((x) => shoreAt(x) - 1.2 + 0.6 * swell + 0.3 * Math.sin(x / 2.5), foot, '#FFFFFFAA')}
      ${outline(shoreAt, foot, light[ground])}
      ${outline((x) => shore + (foot - shore) * 0.7 + 3 * Math.sin(x / 21 - bend), foot, '#00000012')}
      ${centrepiece === 'steam' ? pool : ''}${stand(centrepiece, middle, base, 0.95)}
      ${stand(tree, between(20, 26), base - 3, 0.95)}${stand(tree, between(7, 13), base + 4, 1.45)}${stand(tree, between(88, 94), base, 1)}
    </g></svg>`;
}

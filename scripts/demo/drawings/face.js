import { diceFor, times } from './dice.js';

const GROUNDS = ['#A8E6E2', '#FFD9A0', '#B9D8F7', '#FFC4B2', '#CDE8B5', '#D9CCF5'];
const SKINS = ['#FBD9BE', '#F1C19B', '#DFA677', '#BF8153', '#96603B', '#74482C'];
const HAIRS = ['#2B211C', '#4F3422', '#8A5A2E', '#D9A94F', '#B4532A', '#B9BDC4', '#ECECEC'];
const INK = '#33231C';

const PARTED = '<path d="M27 48C22 20 42 15 52 16c16 0 26 12 21 32-3-9-7-13-12-18-8 8-22 7-30 9z"/>';
const CROPPED = '<path d="M28 46C24 24 36 17 50 17s26 7 22 29c-2-8-4-13-8-15-9 2-19 2-28 0-4 2-6 7-8 15z"/>';
const BEARD = '<path d="M28 50c0 18 9 27 22 27s22-9 22-27c-3 6-5 9-10 8-7-4-17-4-24 0-5 1-7-2-10-8z"/>';
const CURLS = times(9, (curl) => {
  const angle = Math.PI * (1 + curl / 8);
  return `<circle cx="${50 + 21 * Math.cos(angle)}" cy="${40 + 18 * Math.sin(angle)}" r="7.5"/>`;
});

// Hair behind the head, and hair in front of it.
const LOOSE = [
  ['<path d="M24 46C22 10 78 10 76 46l4 32c-10 8-50 8-60 0z"/>', PARTED],
  ['<path d="M23 48C20 10 80 10 77 48c2 12 0 20-8 21H31c-8-1-10-9-8-21z"/>', PARTED],
  ['<circle cx="50" cy="14" r="9"/>', PARTED],
  ['<circle cx="50" cy="44" r="30"/>', CURLS],
];
const SHORT = [
  ['', CROPPED],
  ['', PARTED],
  ['', CURLS],
  ['', CROPPED + BEARD],
  ['', BEARD],
];

const GLASSES = `<g fill="#fff" fill-opacity=".2" stroke="${INK}" stroke-width="1.1">
  <circle cx="41" cy="47" r="6.2"/><circle cx="59" cy="47" r="6.2"/><path d="M47 46q3-2 6 0"/></g>`;
const SUN_HAT = `<path d="M30 31c0-24 40-24 40 0z" fill="#F2D28B"/><path d="M30 25h40v6H30z" fill="#00A7B0"/>
  <ellipse cx="50" cy="32" rx="36" ry="4.5" fill="#E8C271"/>`;

function person({ oneOf }, styles) {
  const [skin, hair, [behind, before]] = [oneOf(SKINS), oneOf(HAIRS), oneOf(styles)];
  return `<g fill="${hair}">${behind}</g>
    <path d="M43 64h14v15H43z" fill="${skin}"/><path d="M43 64h14v9q-7 4-14 0z" opacity=".12"/>
    <path d="M12 130V104c0-20 18-25 31-26q7 8 14 0c13 1 31 6 31 26v26z" fill="${oneOf(['#FFFFFF', '#00A7B0', '#F47C5D', '#35558C', '#F7B733'])}"/>
    <path d="M43 78q7 9 14 0z" fill="${skin}"/>
    <g fill="${skin}"><circle cx="28" cy="49" r="4"/><circle cx="72" cy="49" r="4"/><ellipse cx="50" cy="47" rx="22" ry="25"/></g>
    <g fill="#F0705A" opacity=".25"><circle cx="36" cy="54" r="4"/><circle cx="64" cy="54" r="4"/></g>
    <g fill="${hair}">${before}</g>
    <g fill="${INK}"><ellipse cx="41" cy="47" rx="1.9" ry="2.3"/><ellipse cx="59" cy="47" rx="1.9" ry="2.3"/></g>
    <path d="M37 41q4-2.5 8-.5M55 40.5q4-2 8 .5M48 53q2 1.8 4 0" fill="none" stroke="${INK}" stroke-opacity=".55" stroke-width="1.2" stroke-linecap="round"/>
    <path d="M42 59q8 2 16 0c-1 9-15 9-16 0z" fill="#7A2E2A"/><path d="M43 59.5q7 1.8 14 0l-1 2.5q-6 1.5-12 0z" fill="#fff"/>
    ${oneOf(['', '', '', GLASSES, SUN_HAT])}`;
}

export function faceSvg(seed, accountType) {
  const dice = diceFor(`face ${seed}`);
  const people =
    accountType === 'couple'
      ? `<g transform="translate(-1 19) scale(.68)">${person(dice, SHORT)}</g>
         <g transform="translate(34 25) scale(.66)">${person(dice, LOOSE)}</g>`
      : person(dice, { single_man: SHORT, single_woman: LOOSE }[accountType] ?? [...LOOSE, ...SHORT.slice(0, 3)]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${dice.oneOf(GROUNDS)}"/><circle cx="50" cy="50" r="42" fill="#fff" opacity=".3"/>${people}</svg>`;
}

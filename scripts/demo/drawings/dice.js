import { hash } from 'node:crypto';

/** Chance that repeats: the same seed gives the same drawing. */
export function diceFor(seed) {
  let throws = 0;
  const between = (low, high) =>
    low + (hash('sha256', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32) * (high - low);
  return { between, oneOf: (choices) => choices[Math.floor(between(0, choices.length))] };
}

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

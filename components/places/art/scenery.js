import { createContext, use } from 'react';
import { G } from 'react-native-svg';

export const WIDTH = 400;
export const HEIGHT = 800;

export const SceneryContext = createContext(null);

/** `{colors, night, paint(gradient), roll(name, from, to)}` of the card being drawn. */
export const useScenery = () => use(SceneryContext);

/** Dice that always give the same number for the same seed and name. */
export const diceFor =
  (seed) =>
  (name, from = 0, to = 1) => {
    let mixed = 0;
    for (const letter of `${seed}/${name}.`) {
      mixed = Math.imul(mixed ^ letter.codePointAt(0), 0x9e3779b1);
      mixed ^= mixed >>> 15;
    }
    return from + ((mixed >>> 0) / 2 ** 32) * (to - from);
  };

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** Stands a drawing, whose foot is at its origin, on a spot. */
export const At = ({ x, y, scale = 1, tilt = 0, ...props }) => (
  <G transform={`translate(${x} ${y}) rotate(${tilt}) scale(${scale})`} {...props} />
);

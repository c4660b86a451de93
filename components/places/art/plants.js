import { Circle, G, Path } from 'react-native-svg';

import { Shadow } from './land';
import { At, times, useScenery, WIDTH } from './scenery';

const PINE = 'M0-100L17-66H9L25-37H14L32-9H3V0H-3V-9H-32L-14-37H-25L-9-66H-17Z';
const PINE_LIT_SIDE = 'M0-100V-9H-32L-14-37H-25L-9-66H-17Z';
const FROND = 'M0 0Q30-30 66 6Q34-8 0 0Z';
const FROND_TILTS = [-52, -16, 22];
const BLADES = 'M0 0Q-4-22-20-36Q-2-26 3 0M2 0Q2-28-3-50Q9-26 6 0M5 0Q11-24 26-38Q14-20 9 0Z';

export function Pine(spot) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Path d={PINE} fill={colors.leafDark} />
      <Path d={PINE_LIT_SIDE} fill={colors.leaf} opacity={0.6} />
    </At>
  );
}

/** A far line of pines, in one colour. */
export function Forest({ y, fill }) {
  const { roll } = useScenery();
  const count = 26;
  return times(count + 1, (index) => (
    <At key={index} x={(index * WIDTH) / count} y={y} scale={roll(`forest${index}`, 0.26, 0.52)}>
      <Path d={PINE} fill={fill} />
    </At>
  ));
}

export function Oak(spot) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Shadow rx={34} />
      <Path d="M-5 0L-3-50H3L5 0Z" fill={colors.woodDark} />
      <G fill={colors.leafDark}>
        <Circle cx={20} cy={-54} r={24} />
        <Circle cx={-20} cy={-52} r={22} />
        <Circle cx={4} cy={-76} r={29} />
      </G>
      <G fill={colors.leaf}>
        <Circle cx={-21} cy={-57} r={19} />
        <Circle cx={-1} cy={-80} r={24} />
      </G>
    </At>
  );
}

export function Palm(spot) {
  const { colors } = useScenery();
  const fronds = (side, fill) =>
    FROND_TILTS.map((tilt) => <Path key={tilt} d={FROND} fill={fill} transform={`scale(${side} 1) rotate(${tilt})`} />);
  return (
    <At {...spot}>
      <Shadow rx={26} />
      <Path d="M-5 0Q-6-70 12-132H17Q3-70 5 0Z" fill={colors.woodDark} />
      <At x={14} y={-132}>
        {fronds(1, colors.leafDark)}
        {fronds(-1, colors.leaf)}
      </At>
    </At>
  );
}

/** Tufts along both edges of the foreground. */
export function Grasses({ y }) {
  const { colors, roll } = useScenery();
  return times(8, (index) => (
    <At
      key={index}
      x={roll(`tuft${index}`, 0, 60) + (index % 2) * 340}
      y={y + index * 24}
      scale={roll(`blade${index}`, 0.6, 1) + index * 0.08}
    >
      <Path d={BLADES} fill={index % 3 ? colors.leafDark : colors.leaf} />
    </At>
  ));
}

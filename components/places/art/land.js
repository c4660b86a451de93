import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { At, HEIGHT, times, useScenery, WIDTH } from './scenery';

const CLOUD = 'M-46 0a11 11 0 0 1 12-14a19 19 0 0 1 35-10a15 15 0 0 1 25 8a10 10 0 0 1 18 16Z';
const BIRD = 'M-8-2q5-4 8 2q3-6 8-2';
const HALOS = [96, 68, 46];
const TO_THE_FOOT = `V${HEIGHT}H0Z`;

export function Sky() {
  const { colors, night, paint, roll } = useScenery();
  const sun = { cx: roll('sun', 90, 310), cy: roll('sunHeight', 235, 290), fill: colors.sun };
  const star = (index) => (
    <Circle
      key={index}
      cx={roll(`starX${index}`, 0, WIDTH)}
      cy={roll(`starY${index}`, 0, 340)}
      r={roll(`star${index}`, 0.5, 1.5)}
      opacity={roll(`shine${index}`, 0.3, 0.9)}
    />
  );
  const bird = (index) => (
    <At key={index} x={WIDTH - sun.cx + index * 21} y={roll(`bird${index}`, 215, 250)} scale={1 - index * 0.18}>
      <Path d={BIRD} fill="none" stroke={colors.cloud} strokeWidth={1.8} strokeLinecap="round" />
    </At>
  );
  return (
    <>
      <Rect width={WIDTH} height={460} fill={paint('sky')} />
      {night ? <G fill={colors.cloud}>{times(44, star)}</G> : times(3, bird)}
      {HALOS.map((r) => (
        <Circle key={r} {...sun} r={r} opacity={night ? 0.05 : 0.15} />
      ))}
      <Circle {...sun} r={night ? 22 : 30} />
      {times(3, (index) => (
        <At key={index} x={roll(`cloud${index}`, 0, WIDTH)} y={150 + index * 85} scale={1.25 - index * 0.25}>
          <Path d={CLOUD} fill={colors.cloud} opacity={night ? 0.08 : 0.6} />
        </At>
      ))}
    </>
  );
}

/** A rolling line across the card, filled to its foot. */
export function Ground({ y, swell = 16, waves = 3, name = y, ...props }) {
  const { roll } = useScenery();
  const step = WIDTH / waves;
  const height = (index) => y + (index % 2 ? -1 : 1) * roll(`ground${name}.${index}`, 0.2, 1) * swell;
  const curve = (index) => {
    const middle = (index + 0.5) * step;
    return `C${middle} ${height(index)} ${middle} ${height(index + 1)} ${(index + 1) * step} ${height(index + 1)}`;
  };
  return <Path d={`M0 ${height(0)}${times(waves, curve).join('')}${TO_THE_FOOT}`} {...props} />;
}

export function Mountains({ y, snow }) {
  const { colors, roll } = useScenery();
  return [0, 2, 1].map((index) => (
    <At key={index} x={roll(`peak${index}`, 10, 70) + index * 160} y={y} scale={roll(`rise${index}`, 0.8, 1.25)}>
      <Path d="M-150 0L-62-66L-44-62L0-120L52-62L70-58L150 0Z" fill={colors.ridges[0]} />
      <Path d="M0-120L52-62L70-58L150 0H28L2-44L14-72Z" fill={colors.ridges[1]} opacity={0.55} />
      {snow && <Path d="M0-120L30-86L16-90L8-76L-4-92L-28-83Z" fill={colors.foam} opacity={0.85} />}
    </At>
  ));
}

/** Open water from `y` down, with the light's path on it. */
export function Water({ y, depth }) {
  const { colors, paint, roll } = useScenery();
  const glint = (index) => {
    const width = roll(`glint${index}`, 20, 46) + index * 5;
    const x = roll('sun', 90, 310) + roll(`drift${index}`, -12, 12) - width / 2;
    return <Rect key={index} x={x} y={y + 7 + index * 10} width={width} height={2.5} rx={1.2} />;
  };
  const ripple = (index) => (
    <Rect key={index} x={roll(`ripple${index}`, -20, 380)} y={y + 14 + index * 13} width={34} height={2} rx={1} />
  );
  return (
    <>
      <Rect y={y} width={WIDTH} height={depth} fill={paint('water')} />
      <G fill={colors.sun} opacity={0.55}>
        {times(6, glint)}
      </G>
      <G fill={colors.foam} opacity={0.22}>
        {times(12, ripple)}
      </G>
    </>
  );
}

export function Shadow({ rx, ry = rx / 6, ...props }) {
  return <Ellipse rx={rx} ry={ry} fill={useScenery().colors.shadow} opacity={0.16} {...props} />;
}

export function Rock(spot) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Path d="M-26 0Q-28-14-14-20Q2-28 16-18Q29-10 26 0Q0 7-26 0Z" fill={colors.rock} />
      <Path d="M16-18Q29-10 26 0Q6 6-14 3Q16 0 16-18Z" fill={colors.rockDark} />
    </At>
  );
}

export function Steam(spot) {
  const line = { fill: 'none', stroke: useScenery().colors.cloud, strokeLinecap: 'round' };
  return (
    <At {...spot}>
      <Path d="M0 0c-18-20 16-32 2-54s10-30 4-44" {...line} strokeWidth={17} opacity={0.13} />
      <Path d="M0 0c-18-20 16-32 2-54s10-30 4-44" {...line} strokeWidth={6} opacity={0.4} />
    </At>
  );
}

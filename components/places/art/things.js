import { Circle, G, Path, Rect } from 'react-native-svg';

import { Shadow, Steam } from './land';
import { At, times, useScenery } from './scenery';

function useCloth(shift = 0) {
  const { colors, roll } = useScenery();
  return colors.cloths[(Math.floor(roll('cloth', 0, colors.cloths.length)) + shift) % colors.cloths.length];
}

export function Parasol({ shift, ...spot }) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Shadow cx={-8} rx={52} />
      <At x={0} y={0} tilt={-10}>
        <Rect x={-1.5} y={-98} width={3} height={98} rx={1.5} fill={colors.woodDark} />
        <Path d="M-58-62Q-44-94 0-94Q44-94 58-62Q0-70-58-62Z" fill={useCloth(shift)} />
        <Path d="M-36-65Q-26-92 0-94Q-11-84-13-66ZM36-65Q26-92 0-94Q11-84 13-66Z" fill={colors.wall} />
      </At>
    </At>
  );
}

export function Towel({ shift, ...spot }) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Path d="M-28-9H32L20 9H-44Z" fill={useCloth(shift)} />
      <Path d="M-20-9L-35 9M23-9L11 9" stroke={colors.wall} strokeWidth={3} />
    </At>
  );
}

export function Sailboat(spot) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Path d="M1-42Q16-24 18-6H1ZM-2-34V-6H-16Z" fill={colors.wall} />
      <Path d="M-18-3H20L14 3H-13Z" fill={useCloth(1)} />
    </At>
  );
}

export function Villa(spot) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Rect x={4} y={-76} width={48} height={76} fill={colors.wallShade} />
      <Path d="M-2-76L28-94L58-76Z" fill={colors.roof} />
      <Rect x={21} y={-66} width={14} height={16} rx={2} fill={colors.window} />
      <Rect x={-58} y={-42} width={88} height={42} fill={colors.wall} />
      <Path d="M-65-42L-52-58H24L37-42Z" fill={colors.roof} />
      {times(3, (index) => (
        <Path key={index} d={`M${-49 + index * 26} 0v-22a9 9 0 0 1 18 0v22Z`} fill={colors.window} />
      ))}
    </At>
  );
}

export function Tent({ shift, ...spot }) {
  const { colors, night } = useScenery();
  return (
    <At {...spot}>
      <Shadow cx={16} rx={84} ry={9} />
      <Path d="M-52 0L-8-70L46-66L86-4L36 2Z" fill={useCloth(shift)} />
      <Path d="M-8-70L46-66L86-4L36 2Z" fill={colors.shadow} opacity={0.2} />
      <Path d="M-28 1Q-12-22-8-52Q-4-22 12 2Z" fill={night ? colors.window : colors.woodDark} />
      <Path d="M-8-70L-72 4M46-66L102-2" stroke={colors.wall} strokeWidth={1} opacity={0.8} />
    </At>
  );
}

export function Campfire(spot) {
  const { colors, night } = useScenery();
  return (
    <At {...spot}>
      {night && [46, 30].map((r) => <Circle key={r} cy={-12} r={r} fill={colors.fire[0]} opacity={0.09} />)}
      <Path d="M-16 3L16-4M-16-4L16 3" stroke={colors.woodDark} strokeWidth={6} strokeLinecap="round" />
      <Path d="M0-36Q18-16 10-6Q0 2-10-6Q-15-14-7-23Q-4-16 0-36Z" fill={colors.fire[1]} />
      <Path d="M1-20Q9-8 3-4Q-8-3 1-20Z" fill={colors.fire[0]} />
    </At>
  );
}

/** Logs and a smoking chimney for a sauna; `painted` boards for a clubhouse. */
export function Cabin({ painted, ...spot }) {
  const { colors } = useScenery();
  const roof = painted ? colors.roof : colors.woodDark;
  return (
    <At {...spot}>
      <Shadow rx={78} ry={8} />
      {!painted && <Steam x={33} y={-104} scale={0.8} />}
      <Rect x={26} y={-98} width={14} height={36} fill={colors.rockDark} />
      <Path d="M-56 0V-56L0-92L56-56V0Z" fill={painted ? colors.wall : colors.wood} />
      <G stroke={painted ? colors.wallShade : colors.woodDark} strokeWidth={1.2} opacity={0.6}>
        {times(6, (index) => (
          <Path key={index} d={`M-56 ${-9 - index * 9}H56`} />
        ))}
      </G>
      <Path d="M-68-50L0-94L68-50" fill="none" stroke={roof} strokeWidth={10} strokeLinejoin="round" />
      <Rect x={-38} y={-42} width={24} height={42} rx={2} fill={roof} />
      <Rect x={4} y={-42} width={36} height={24} rx={2} fill={colors.window} />
      <Path d="M22-42v24" stroke={roof} strokeWidth={2} />
      <Circle cy={-68} r={6} fill={colors.window} />
    </At>
  );
}

export function Jetty(spot) {
  const { colors } = useScenery();
  return (
    <At {...spot}>
      <Path d="M-10 62v22M66 62v22M-22 26v16" stroke={colors.woodDark} strokeWidth={6} strokeLinecap="round" />
      <Path d="M-36 0H-4L72 62H-14Z" fill={colors.wood} />
      <Path d="M-33 9H7M-29 20H20M-24 33H36M-19 47H53" stroke={colors.woodDark} strokeWidth={1.2} opacity={0.6} />
      <Rect x={-14} y={62} width={86} height={5} fill={colors.woodDark} />
    </At>
  );
}

export function VolleyballNet(spot) {
  const { colors } = useScenery();
  const mesh = times(13, (index) => `M${-60 + index * 10}-56v24`).join('');
  return (
    <At {...spot}>
      <Path d="M-76-14H76L104 22H-104Z" fill={colors.sand[0]} />
      <Path d={`${mesh}M-70-48H70M-70-40H70`} stroke={colors.wall} strokeWidth={0.8} />
      <Path d="M-70-56H70M-70-32H70" stroke={colors.wall} strokeWidth={2.4} />
      <Path d="M-70 2V-60M70 2V-60" stroke={colors.woodDark} strokeWidth={3.5} strokeLinecap="round" />
      <Shadow cx={34} cy={15} rx={9} />
      <Circle cx={34} cy={8} r={7} fill={useCloth()} />
    </At>
  );
}

export function Bunting(spot) {
  const { colors } = useScenery();
  const flag = (index) => {
    const along = (index + 0.5) / 8;
    return (
      <At key={index} x={along * 130} y={80 * along * (1 - along)} tilt={30 - along * 60}>
        <Path d="M-6 0H6L0 13Z" fill={colors.cloths[index % colors.cloths.length]} />
      </At>
    );
  };
  return (
    <At {...spot}>
      <Path d="M0 0Q65 40 130 0" fill="none" stroke={colors.wall} strokeWidth={1} />
      {times(8, flag)}
    </At>
  );
}

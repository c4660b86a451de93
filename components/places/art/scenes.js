import { Ellipse, Path } from 'react-native-svg';

import { Ground, Mountains, Rock, Steam, Water } from './land';
import { Forest, Grasses, Oak, Palm, Pine } from './plants';
import { At, times, useScenery } from './scenery';
import { Bunting, Cabin, Campfire, Jetty, Parasol, Sailboat, Tent, Towel, Villa, VolleyballNet } from './things';

// Each scene keeps its subject between y 270 and 530, which is all that a wide crop shows.

function Beach() {
  const { colors, paint, roll } = useScenery();
  const x = roll('parasol', 230, 290);
  const shore = { name: 'shore', swell: 22, waves: 2 };
  return (
    <>
      <At x={0} y={366} scale={roll('headland', 0.8, 1.3)}>
        <Path d="M0 0V-52Q50-66 96-34T210 0Z" fill={colors.ridges[1]} />
        <Path d="M0 0V-34Q36-44 66-22T128 0Z" fill={colors.ridges[2]} />
      </At>
      <Path d="M290 366Q330 346 360 352T400 346V366Z" fill={colors.ridges[0]} />
      <Water y={365} depth={130} />
      <Sailboat x={roll('boat', 70, 170)} y={398} scale={0.8} />
      <Ground {...shore} y={446} fill={colors.foam} opacity={0.25} />
      <Ground name="surf" y={464} swell={9} waves={7} fill={colors.foam} opacity={0.35} />
      <Ground {...shore} y={466} fill={colors.foam} />
      <Ground {...shore} y={473} fill={colors.sand[1]} />
      <Ground {...shore} y={484} fill={paint('sand')} />
      <Towel x={x - 34} y={520} shift={1} />
      <Towel x={x - 108} y={528} shift={2} />
      <Parasol x={x + 14} y={516} scale={1.1} />
      <Ground y={630} swell={30} waves={2} fill={colors.sand[1]} opacity={0.6} />
      <Grasses y={560} />
    </>
  );
}

function Resort() {
  const { colors, paint, roll } = useScenery();
  const x = roll('villa', 205, 245);
  const pool = 'M92 478Q150 462 220 472T322 484Q346 520 270 528T120 530Q46 512 92 478Z';
  return (
    <>
      <Ground y={345} swell={30} fill={colors.ridges[0]} />
      <Ground y={385} swell={22} fill={colors.ridges[1]} />
      <Ground y={425} swell={6} fill={paint('grass')} />
      <Villa x={x - 116} y={436} scale={0.7} />
      <Villa x={x} y={448} scale={1.15} />
      <Path d={pool} fill={paint('water')} stroke={colors.wall} strokeWidth={9} />
      <Path d="M124 494h44m26 14h52m-104 8h26m74-26h34" stroke={colors.foam} strokeWidth={2} opacity={0.5} />
      <Ellipse
        cx={roll('ring', 150, 260)}
        cy={498}
        rx={13}
        ry={5}
        fill="none"
        stroke={colors.fire[0]}
        strokeWidth={5}
      />
      <Parasol x={322} y={468} scale={0.6} />
      <Palm x={356} y={500} scale={roll('palm', 1.05, 1.3)} tilt={-9} />
      <Palm x={40} y={486} scale={roll('otherPalm', 0.95, 1.2)} />
      <Ground y={620} swell={26} waves={2} fill={colors.leafDark} opacity={0.25} />
      <Grasses y={570} />
    </>
  );
}

function Campground() {
  const { colors, paint, roll } = useScenery();
  const x = roll('tent', 190, 225);
  return (
    <>
      <Mountains y={410} />
      <Forest y={424} fill={colors.ridges[2]} />
      <Ground y={412} swell={2} fill={colors.ridges[2]} />
      <Ground y={434} swell={12} fill={paint('grass')} />
      <Tent x={x - 104} y={462} scale={0.48} shift={1} />
      <Pine x={318} y={470} scale={roll('pine', 1, 1.3)} />
      <Tent x={x} y={506} scale={1.05} />
      <Campfire x={x - 98} y={522} />
      <Pine x={30} y={500} scale={roll('nearPine', 1.3, 1.8)} />
      <Pine x={378} y={540} scale={roll('nearestPine', 1.9, 2.3)} />
      <Ground y={610} swell={26} waves={2} fill={colors.leafDark} opacity={0.25} />
      <Grasses y={570} />
    </>
  );
}

function Club() {
  const { colors, paint, roll } = useScenery();
  return (
    <>
      <Ground y={350} swell={26} fill={colors.ridges[0]} />
      <Ground y={385} swell={20} waves={4} fill={colors.ridges[1]} />
      <Ground y={418} swell={8} fill={paint('grass')} />
      <Oak x={roll('farOak', 215, 260)} y={424} scale={0.6} />
      <Oak x={42} y={446} scale={roll('oak', 1, 1.25)} />
      <Cabin painted x={136} y={452} scale={1.05} />
      <Bunting x={204} y={398} />
      <Oak x={354} y={468} scale={roll('nearOak', 1.3, 1.55)} />
      <VolleyballNet x={roll('net', 225, 255)} y={512} scale={0.85} />
      <Towel x={84} y={506} shift={2} scale={0.85} />
      <Ground y={610} swell={26} waves={2} fill={colors.leafDark} opacity={0.25} />
      <Grasses y={570} />
    </>
  );
}

function HotSpring() {
  const { colors, paint, roll } = useScenery();
  const rimStone = (index) => {
    const angle = (index / 17) * 2 * Math.PI + 0.2;
    const depth = -Math.cos(angle);
    const scale = roll(`stone${index}`, 0.7, 1.05) + depth * 0.2;
    return { x: 200 + Math.sin(angle) * 148, y: 494 + depth * 44, scale };
  };
  const rim = times(17, rimStone).sort((far, near) => far.y - near.y);
  return (
    <>
      <Mountains snow y={400} />
      <Ground y={390} swell={10} fill={colors.ridges[1]} />
      <Forest y={432} fill={colors.ridges[2]} />
      <Ground y={426} swell={6} fill={paint('grass')} />
      <Pine x={26} y={468} scale={roll('pine', 1.2, 1.6)} />
      <Pine x={372} y={462} scale={roll('otherPine', 1, 1.4)} />
      <Ellipse cx={200} cy={488} rx={150} ry={46} fill={paint('water')} />
      {[30, 58, 88].map((rx) => (
        <Ellipse key={rx} cx={200} cy={486} rx={rx} ry={rx / 4} fill="none" stroke={colors.foam} opacity={0.45} />
      ))}
      {rim.map((spot) => (
        <Rock key={spot.x} {...spot} />
      ))}
      {times(4, (index) => (
        <Steam key={index} x={122 + index * 52} y={roll(`steam${index}`, 464, 490)} scale={roll(index, 0.8, 1.25)} />
      ))}
      <Ground y={620} swell={26} waves={2} fill={colors.leafDark} opacity={0.25} />
      <Grasses y={580} />
    </>
  );
}

function Sauna() {
  const { colors, paint, roll } = useScenery();
  const x = roll('cabin', 130, 160);
  return (
    <>
      <Ground y={350} swell={26} fill={colors.ridges[0]} />
      <Forest y={400} fill={colors.ridges[1]} />
      <Ground y={390} swell={2} fill={colors.ridges[1]} />
      <Water y={402} depth={398} />
      <Path d="M0 420Q150 414 252 446Q290 470 200 482T0 512Z" fill={paint('grass')} />
      <Pine x={x - 62} y={436} scale={roll('pine', 1.1, 1.4)} />
      <Jetty x={x + 40} y={466} />
      <Cabin x={x} y={462} scale={1.1} />
      <Pine x={26} y={486} scale={roll('nearPine', 1.5, 1.9)} />
      <Rock x={256} y={466} scale={0.6} />
      <Rock x={84} y={506} scale={0.7} />
      <Rock x={roll('islet', 320, 360)} y={492} scale={0.8} />
      <Ground y={660} swell={36} waves={2} fill={colors.leafDark} />
      <Grasses y={690} />
    </>
  );
}

export const SCENES = {
  beach: Beach,
  resort: Resort,
  campground: Campground,
  club: Club,
  hot_spring: HotSpring,
  sauna: Sauna,
};

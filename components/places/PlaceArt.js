import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';

import { PLACE_ART_MOODS } from '../../constants/placeArt';
import { useTheme } from '../../hooks/useTheme';
import { Sky } from './art/land';
import { diceFor, HEIGHT, SceneryContext, WIDTH } from './art/scenery';
import { SCENES } from './art/scenes';

const GRADIENTS = ['sky', 'water', 'sand', 'grass'];
const MIRRORED = `translate(${WIDTH} 0) scale(-1 1)`;

/** A drawing for a type of place, which fills the box that `style` gives it. The same `seed` draws the same scene. */
export const PlaceArt = memo(function PlaceArt({ type, seed, style }) {
  const night = useTheme().dark;
  // On the web all drawings share one space of ids.
  const prefix = useId().replace(/\W/g, '');
  const roll = diceFor(seed);
  const moods = PLACE_ART_MOODS[night ? 'dark' : 'light'];
  const colors = moods[Math.floor(roll('mood', 0, moods.length))];
  const Scene = SCENES[type];

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          {GRADIENTS.map((name) => (
            <LinearGradient key={name} id={prefix + name} x1="0" y1="0" x2="0" y2="1">
              {colors[name].map((color, index, stops) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          ))}
        </Defs>
        <SceneryContext value={{ colors, night, roll, paint: (name) => `url(#${prefix}${name})` }}>
          <G transform={roll('mirror') < 0.5 ? MIRRORED : undefined}>
            <Sky />
            <Scene />
          </G>
        </SceneryContext>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

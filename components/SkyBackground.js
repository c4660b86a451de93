import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';

const SUN = 96;
const CLOUDS = [
  { top: '22%', left: '-10%', width: 300, seconds: 70 },
  { top: '38%', left: '35%', width: 260, seconds: 95 },
  { top: '54%', left: '0%', width: 380, seconds: 120 },
  { top: '68%', left: '45%', width: 240, seconds: 85 },
];
// Irrational steps scatter the stars evenly without a visible pattern.
const STARS = Array.from({ length: 48 }, (_, index) => ({
  left: `${((index * 0.7549) % 1) * 100}%`,
  top: `${(((index * index * 0.137 + index) * 0.5698) % 1) * 100}%`,
  width: 1.5 + (index % 3) * 0.7,
  opacity: 0.25 + (index % 5) * 0.13,
}));

const drift = (seconds) => ({
  animationName: { from: { transform: [{ translateX: -60 }] }, to: { transform: [{ translateX: 140 }] } },
  animationDuration: `${seconds}s`,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
});

export function SkyBackground() {
  const { dark, gradients } = useTheme();
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <LinearGradient aria-hidden colors={gradients.sky} locations={[0, 0.32, 0.68, 1]} style={styles.sky}>
      {dark ? (
        STARS.map((star, index) => <View key={index} style={[styles.star, star]} />)
      ) : (
        <View style={styles.sun}>
          <View style={[styles.halo, { transform: [{ scale: 1.9 }] }]} />
          <View style={[styles.halo, { transform: [{ scale: 3.2 }] }]} />
        </View>
      )}
      {CLOUDS.map(({ seconds, ...place }) => (
        <Animated.View key={place.top} style={[styles.cloud, place, !still && drift(seconds)]}>
          <LinearGradient colors={gradients.cloud} start={[0, 0]} end={[1, 0]} style={styles.streak} />
          <LinearGradient colors={gradients.cloud} start={[0, 0]} end={[1, 0]} style={[styles.streak, styles.short]} />
        </Animated.View>
      ))}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  star: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill, backgroundColor: colors.skyLight },
  sun: {
    position: 'absolute',
    top: 60,
    right: 36,
    width: SUN,
    height: SUN,
    borderRadius: radius.pill,
    backgroundColor: colors.skyLight,
    ...shadows.sun,
  },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.skyHalo },
  cloud: { position: 'absolute', gap: 7 },
  streak: { height: 7, borderRadius: radius.pill },
  short: { height: 5, marginLeft: '25%', marginRight: '10%' },
}));

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { PlaceArt } from '../places/PlaceArt';

const HEIGHT = 190;
const OVERLAP = 44;

/** The place's drawing, fading into the page. What follows it overlaps it. */
export function PlanHero({ place }) {
  const { gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.hero, { width, height: HEIGHT + top }]}>
      <PlaceArt type={place.type} seed={place.id} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={gradients.intoPage} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    marginTop: -space.gutter,
    alignSelf: 'center',
    marginBottom: -OVERLAP - space.lg,
  },
  fade: { height: 72 },
});

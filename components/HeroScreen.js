import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollWatcher } from '../hooks/useScrollWatcher';
import { useTheme } from '../hooks/useTheme';
import { Screen } from './Screen';
import { SlabHeader } from './SlabHeader';

// A hero keeps its words further than this below the buttons.
const CLEAR_UNTIL = 40;

/**
 * A page that starts with a picture. Its buttons float on the picture, and get a solid header with the `title` before
 * any text can scroll under them. `actions` is a function of the buttons' `kind`.
 */
export function HeroScreen({ title, actions, sky, children }) {
  const { top } = useSafeAreaInsets();
  const { gradients } = useTheme();
  const [onPhoto, setOnPhoto] = useState(true);
  const watch = ({ nativeEvent }) => setOnPhoto(nativeEvent.contentOffset.y < CLEAR_UNTIL);
  return (
    <Screen sky={sky}>
      {useIsFocused() && onPhoto && <StatusBar style="light" />}
      <View style={styles.bar}>
        {onPhoto && <LinearGradient colors={gradients.topScrim} style={[styles.shade, { height: top * 1.5 }]} />}
        <SlabHeader
          onPhoto={onPhoto}
          title={onPhoto ? null : title}
          actions={actions(onPhoto ? 'onPhoto' : 'tinted')}
        />
      </View>
      <ScrollWatcher value={watch}>{children}</ScrollWatcher>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, width: '100%' },
  shade: { position: 'absolute', width: '100%' },
});

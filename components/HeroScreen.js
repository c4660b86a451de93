import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { BackButton } from './BackButton';
import { Row } from './Stack';

/** Back and `children`, floating over a photo, with a shade that keeps the status bar readable. */
export function HeroBar({ children }) {
  const { top } = useSafeAreaInsets();
  const { gradients } = useTheme();
  return (
    <>
      {useIsFocused() && <StatusBar style="light" />}
      <LinearGradient colors={gradients.topScrim} style={[styles.shade, { height: top * 1.5 }]} />
      <Row style={[styles.bar, { top: top + space.md }]}>
        <BackButton kind="onPhoto" style={styles.back} />
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', zIndex: 1, top: 0, width: '100%', pointerEvents: 'none' },
  back: { marginRight: 'auto' },
  bar: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
});

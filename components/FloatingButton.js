import { StyleSheet } from 'react-native';

import { size, space } from '../constants/theme';
import { useBottomClearance } from '../hooks/useInsets';
import { useTheme } from '../hooks/useTheme';
import { RoundButton } from './RoundButton';

/** What the content under a `FloatingButton` must leave free. */
export const FLOATING_SPACE = size.floating + space.md;

/** A tab's main action, in the corner above the tab bar. */
export function FloatingButton(props) {
  const bottom = useBottomClearance() + space.md;
  return <RoundButton kind="solid" style={[styles.button, useTheme().shadows.floating, { bottom }]} {...props} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: space.gutter, width: size.floating, height: size.floating },
});

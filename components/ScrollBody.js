import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { size, space } from '../constants/theme';
import { useBottomClearance } from '../hooks/useInsets';
import { useScrollWatcher } from '../hooks/useScrollWatcher';

/** A screen's scrolling column, clear of the keyboard, the home bar and the tab bar. */
export function ScrollBody({ contentStyle, ...props }) {
  const paddingBottom = useBottomClearance() + space.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.body}
      contentContainerStyle={[styles.column, { paddingBottom }, contentStyle]}
      {...useScrollWatcher()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.gutter, gap: space.lg },
});

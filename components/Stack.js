import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';

/** Children one under another; `gap` names a step of the spacing scale. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', wrap, style, ...props }) {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

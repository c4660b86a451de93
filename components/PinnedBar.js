import { BlurView } from 'expo-blur';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { Stack } from './Stack';

/** The frosted bar at a screen's foot. Put it last, after the scrolling body. */
export function PinnedBar({ children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <BlurView intensity={60} tint={useTheme().dark ? 'dark' : 'light'}>
      <View style={[styles.frost, { paddingBottom }]}>
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      </View>
    </BlurView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frost: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.frost },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
}));

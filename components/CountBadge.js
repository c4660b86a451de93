import { View } from 'react-native';

import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

/** With `corner` it sits on its parent's top right. The parent's label should speak the count. */
export function CountBadge({ count, corner }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, corner && styles.corner]}>
      <AppText variant="tag" tone="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.gold,
  },
  corner: { position: 'absolute', top: -4, right: -4 },
  count: { letterSpacing: 0 },
}));

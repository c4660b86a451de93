import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { isOver } from '../../rules/plans';
import { formatInZone } from '../../utils/planTime';
import { AppText } from '../AppText';

/** The day over the month. It repeats the date written beside it, so a screen reader skips it. */
export function DateTile({ plan }) {
  const styles = useStyles();
  const over = isOver(plan, new Date());
  const text = { tone: over ? 'muted' : 'onAccent', allowFontScaling: false };
  const show = (parts) => formatInZone(plan.startsAt, plan.place.timeZone, parts);
  return (
    <View aria-hidden style={[styles.tile, over && styles.over]}>
      <AppText variant="section" style={styles.day} {...text}>
        {show({ day: 'numeric' })}
      </AppText>
      <AppText variant="tag" {...text}>
        {show({ month: 'short' })}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
  over: { backgroundColor: colors.well },
  day: { lineHeight: 22 },
}));

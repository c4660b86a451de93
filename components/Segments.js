import { radius, size, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** `options` are `{value, label, count}`. */
export function Segments({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            haptic
            key={option.value}
            role="tab"
            label={option.count ? `${option.label}, ${option.count}` : option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <AppText
              variant="strong"
              tone={selected ? 'onAccent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
            <CountBadge count={option.count} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { padding: 2, borderRadius: radius.md, backgroundColor: colors.well },
  segment: {
    // Sized from their labels, so that one with a count is not squeezed on a small phone.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: 14,
  },
  selected: { backgroundColor: colors.accent },
}));

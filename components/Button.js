import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { radius, size, space } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'accentText',
  quiet: 'muted',
  danger: 'onDanger',
  dangerSoft: 'danger',
};

/** `kind` is one of the keys above. `spokenLabel` tells apart buttons that look alike in a list. */
export function Button({ label, spokenLabel, icon, kind = 'primary', small, grow, busy, disabled, style, ...props }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const tone = TONES[kind];
  return (
    <Touchable
      haptic
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], small && styles.small, grow && styles.grow, style]}
      {...props}
    >
      {kind === 'primary' && (
        <LinearGradient colors={gradients.signature} start={[0, 0]} end={[1, 0]} style={styles.gradient} />
      )}
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant={small ? 'strong' : 'button'} tone={tone} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  primary: { backgroundColor: colors.accent, ...shadows.glow },
  secondary: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.danger },
  dangerSoft: { backgroundColor: colors.dangerTint },
}));

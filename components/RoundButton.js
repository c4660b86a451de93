import { radius, size } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = { tinted: 'accentText', solid: 'onAccent', plain: 'faint', onPhoto: 'onPhoto' };

export function RoundButton({ icon, kind = 'tinted', count, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable haptic style={[styles.button, styles[kind], style]} {...props}>
      <Icon name={icon} tone={TONES[kind]} />
      <CountBadge corner count={count} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.accentTint },
  solid: { backgroundColor: colors.accent },
  onPhoto: { backgroundColor: colors.photoButton },
}));

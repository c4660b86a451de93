import { radius, size } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function EmojiButton({ emoji, chosen, ...props }) {
  const styles = useStyles();
  return (
    <Touchable haptic style={[styles.button, chosen && styles.chosen]} {...props}>
      <AppText variant="tabTitle" allowFontScaling={false}>
        {emoji}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.accent },
}));

import { StyleSheet } from 'react-native';

import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';

const TONES = { info: 'accentText', warning: 'warning', danger: 'danger', success: 'success' };

/** A notice in the flow of a screen. `action` is `{label, onPress}`. */
export function Banner({ kind = 'info', icon = 'information-circle-outline', title, body, action, style }) {
  const styles = useStyles();
  return (
    <Row role="status" gap="md" style={[styles.banner, styles[kind], style]}>
      <Icon name={icon} tone={TONES[kind]} />
      <Stack grow gap="none">
        {title && <AppText variant="strong">{title}</AppText>}
        {body && <AppText tone="muted">{body}</AppText>}
      </Stack>
      {action && <Button small {...action} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  info: { backgroundColor: colors.accentTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  success: { backgroundColor: colors.successTint },
}));

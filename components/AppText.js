import { Text } from 'react-native';

import { type } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const CENTRED = { textAlign: 'center' };

/** `variant` names a type style of the theme, and `tone` one of its colours. */
export function AppText({ variant = 'body', tone = 'text', centred, heading, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: colors[tone] }, centred && CENTRED, style]}
      {...props}
    />
  );
}

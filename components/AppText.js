import { Text } from 'react-native';

import { type } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const CENTRED = { textAlign: 'center' };

/** `variant` names a type style of the theme, and `tone` one of its colours. Large text grows titles less. */
export function AppText({ variant = 'body', tone = 'text', centred, heading, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={type[variant].fontSize >= 20 ? 1.4 : 2}
      style={[type[variant], { color: colors[tone] }, centred && CENTRED, style]}
      {...props}
    />
  );
}

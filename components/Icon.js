import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../hooks/useTheme';

/** Decoration, unless it has a `label`. */
export function Icon({ name, size = 22, tone = 'text', label, style }) {
  const { colors } = useTheme();
  const access = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={colors[tone]} style={style} {...access} />;
}

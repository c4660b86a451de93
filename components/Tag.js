import { radius } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

const FILL_AND_TEXT = {
  accent: ['accentTint', 'accentText'],
  solid: ['accent', 'onAccent'],
  gold: ['gold', 'onAccent'],
  neutral: ['well', 'muted'],
  success: ['successTint', 'success'],
  warning: ['warningTint', 'warning'],
  danger: ['dangerTint', 'danger'],
  onPhoto: ['photoButton', 'onPhoto'],
};
const SHAPE = {
  alignSelf: 'flex-start',
  maxWidth: '100%',
  paddingHorizontal: 9,
  paddingVertical: 4,
  borderRadius: radius.sm,
};
const LABEL = { flexShrink: 1 };

export function Tag({ label, icon, kind = 'accent', style }) {
  const [fill, tone] = FILL_AND_TEXT[kind];
  return (
    <Row gap="xs" style={[SHAPE, { backgroundColor: useTheme().colors[fill] }, style]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="tag" tone={tone} style={LABEL}>
        {label}
      </AppText>
    </Row>
  );
}

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';

/** A line of small print behind an icon. */
export function Fact({ icon, children }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} tone="faint" />
      <Stack grow>
        <AppText tone="muted" numberOfLines={2}>
          {children}
        </AppText>
      </Stack>
    </Row>
  );
}

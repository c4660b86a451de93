import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../../constants/theme';
import { formatTime } from '../../../utils/time';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Row } from '../../Stack';

// Each state has its own shape, so none rests on colour.
const TICKS = { sending: 'time-outline', sent: 'checkmark', read: 'checkmark-done', failed: 'alert-circle' };

/** When a message was sent and, for the member's own, how far it has come. */
export function Stamp({ message, status, tone }) {
  const { t } = useTranslation('chat');
  return (
    <Row gap="xs" style={styles.stamp}>
      {status !== 'failed' && (
        <AppText variant="caption" tone={tone}>
          {formatTime(message.createdAt)}
        </AppText>
      )}
      {status && (
        <Icon
          name={TICKS[status]}
          size={16}
          tone={status === 'failed' ? 'danger' : tone}
          label={t(`message.status.${status}`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ stamp: { marginLeft: 'auto', paddingLeft: space.sm, minHeight: 18 } });

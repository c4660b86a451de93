import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** A member's name with the Verified tick. */
export function MemberName({ member, variant = 'name', tone, lines = 1 }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.shrink}>
      <AppText variant={variant} tone={tone} numberOfLines={lines} style={styles.shrink}>
        {member?.displayName ?? t('deletedMember')}
      </AppText>
      {member?.verified && <Icon name="checkmark-circle" size={17} tone="accentText" label={t('verified')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });

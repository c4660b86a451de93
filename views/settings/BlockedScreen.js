import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { useBlockList, useUnblock } from '../../hooks/settings/useBlockList';
import { formatDate } from '../../utils/time';

function BlockedCard({ blocked, busy, onUnblock }) {
  const { t } = useTranslation('settings');
  const name = blocked.displayName ?? t('blocked.nameless');
  return (
    <Card>
      <Row gap="md">
        <Avatar member={blocked} size={44} />
        <Stack grow gap="none">
          <AppText variant="name" numberOfLines={1}>
            {name}
          </AppText>
          {blocked.username && <AppText tone="faint" numberOfLines={1}>{`@${blocked.username}`}</AppText>}
          <AppText variant="caption" tone="faint">
            {t('blocked.on', { date: formatDate(blocked.createdAt) })}
          </AppText>
        </Stack>
        <Button
          small
          kind="secondary"
          label={t('blocked.unblock')}
          spokenLabel={t('blocked.unblockName', { name })}
          busy={busy}
          onPress={onUnblock}
        />
      </Row>
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation('settings');
  const list = useBlockList();
  const { unblock, busyId } = useUnblock();
  return (
    <Screen sky title={t('blocked.title')}>
      <PagedList
        query={list}
        empty={{ icon: 'ban-outline', title: t('blocked.emptyTitle'), body: t('blocked.emptyBody') }}
        renderItem={({ item }) => (
          <BlockedCard blocked={item} busy={item.id === busyId} onUnblock={() => unblock(item)} />
        )}
      />
    </Screen>
  );
}

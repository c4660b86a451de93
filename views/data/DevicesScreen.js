import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useDevices } from '../../hooks/data/useDevices';
import { formatDate } from '../../utils/time';

export function DevicesScreen() {
  const { t } = useTranslation('data');
  const { devices, signOutOf } = useDevices();
  const signOut = useSignOut();

  function renderDevice({ item: { id, device, current, createdAt, lastUsedAt } }) {
    const name = device || t('devices.unnamed');
    return (
      <Card gap="sm">
        {current && <Tag label={t('devices.current')} />}
        <ListRow
          icon="phone-portrait-outline"
          label={name}
          hint={t('devices.dates', { since: formatDate(createdAt), used: formatDate(lastUsedAt) })}
          end={
            <Button
              small
              kind="dangerSoft"
              label={t('devices.signOut')}
              spokenLabel={t('devices.signOutOf', { device: current ? t('devices.current') : name })}
              onPress={current ? signOut : () => signOutOf(id)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Screen sky title={t('devices.title')}>
      <PagedList query={devices} renderItem={renderDevice} />
    </Screen>
  );
}

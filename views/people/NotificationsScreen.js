import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { NotificationCard } from '../../components/people/NotificationCard';
import { Screen } from '../../components/Screen';
import { useNotifications } from '../../hooks/people/useNotifications';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('people');
  const { list, isNew } = useNotifications();
  const empty = {
    icon: 'notifications-outline',
    title: t('inbox.emptyTitle'),
    body: t('inbox.emptyBody'),
    action: { label: t('inbox.choose'), kind: 'secondary', onPress: () => navigation.navigate('Settings') },
  };
  return (
    <Screen sky title={t('common:notifications')}>
      <PagedList
        reorders
        query={list}
        empty={empty}
        renderItem={({ item }) => <NotificationCard entry={item} isNew={isNew(item)} />}
      />
    </Screen>
  );
}

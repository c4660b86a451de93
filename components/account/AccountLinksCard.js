import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/account/useSignOut';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

const LINKS = [
  { screen: 'Settings', icon: 'settings-outline' },
  { screen: 'MyPlans', icon: 'sunny-outline' },
  { screen: 'MyData', icon: 'download-outline' },
  { screen: 'Policy', icon: 'lock-closed-outline', params: { page: 'privacy' } },
];

/** What stays within reach while the gate is closed. */
export function AccountLinksCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { routeNames } = navigation.getState();
  return (
    <Card gap="xs">
      {LINKS.filter(({ screen }) => routeNames.includes(screen)).map(({ screen, icon, params }) => (
        <ListRow
          key={screen}
          icon={icon}
          label={t(`links.${screen}`)}
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
      <ListRow destructive icon="log-out-outline" label={t('signOut.action')} end={null} onPress={signOut} />
    </Card>
  );
}

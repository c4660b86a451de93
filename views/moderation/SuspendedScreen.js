import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StandingList } from '../../components/moderation/StandingList';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useSuspensionWatch } from '../../hooks/moderation/useStanding';
import { useAccount } from '../../hooks/useAccount';

const holdsMemberOut = ({ kind, state }) => kind === 'suspension' && state === 'in_force';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const signOut = useSignOut();
  const hasProfile = Boolean(useAccount()?.profile);
  useSuspensionWatch();
  const way = (icon, screen, params) => (
    <ListRow icon={icon} label={t(`suspended.ways.${screen}`)} onPress={() => navigation.navigate(screen, params)} />
  );

  const ways = (
    <Card title={t('suspended.still')} gap="xs">
      {way('document-text-outline', 'Standing')}
      {hasProfile && way('settings-outline', 'Settings')}
      {hasProfile && way('sunny-outline', 'MyPlans')}
      {way('download-outline', 'MyData')}
      {way('book-outline', 'Policy', { page: 'guidelines' })}
      <ListRow icon="log-out-outline" label={t('account:signOut.action')} end={null} onPress={signOut} />
    </Card>
  );
  return (
    <Screen title={t('suspended.title')} back={false}>
      <StandingList
        only={holdsMemberOut}
        header={<Banner kind="danger" icon="pause-circle-outline" body={t('suspended.intro')} />}
        ListFooterComponent={ways}
      />
    </Screen>
  );
}

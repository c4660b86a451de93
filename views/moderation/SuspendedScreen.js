import { useTranslation } from 'react-i18next';

import { AccountLinksCard } from '../../components/account/AccountLinksCard';
import { Banner } from '../../components/Banner';
import { StandingList } from '../../components/moderation/StandingList';
import { Screen } from '../../components/Screen';
import { useSuspensionWatch } from '../../hooks/moderation/useStanding';

const holdsMemberOut = ({ kind, state }) => kind === 'suspension' && state === 'in_force';

export function SuspendedScreen() {
  const { t } = useTranslation('moderation');
  useSuspensionWatch();
  const links = [
    { screen: 'Standing', icon: 'document-text-outline', label: t('suspended.standing') },
    { screen: 'Policy', params: { page: 'guidelines' }, icon: 'book-outline', label: t('standing.guidelines') },
  ];
  return (
    <Screen title={t('suspended.title')} back={false}>
      <StandingList
        only={holdsMemberOut}
        header={<Banner kind="danger" icon="pause-circle-outline" body={t('suspended.intro')} />}
        ListFooterComponent={<AccountLinksCard title={t('suspended.still')} links={links} />}
      />
    </Screen>
  );
}

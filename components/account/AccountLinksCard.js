import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/account/useSignOut';
import { useAccount } from '../../hooks/useAccount';
import { ListRow } from '../ListRow';
import { LinksCard } from '../settings/LinksCard';

/** What stays within reach while the gate is closed, after any `links` of the screen's own. */
export function AccountLinksCard({ title, links = [] }) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const hasProfile = Boolean(useAccount()?.profile);
  const usual = [
    hasProfile && { screen: 'Settings', icon: 'settings-outline' },
    hasProfile && { screen: 'MyPlans', icon: 'sunny-outline' },
    { screen: 'MyData', icon: 'download-outline' },
    { screen: 'Policy', icon: 'lock-closed-outline', params: { page: 'privacy' } },
  ].map((link) => link && { ...link, label: t(`links.${link.screen}`) });
  return (
    <LinksCard title={title} links={[...links, ...usual]}>
      <ListRow destructive icon="log-out-outline" label={t('signOut.action')} end={null} onPress={signOut} />
    </LinksCard>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { AppearanceCard } from '../../components/settings/AppearanceCard';
import { LinksCard } from '../../components/settings/LinksCard';
import { NotificationChoicesCard } from '../../components/settings/NotificationChoicesCard';
import { PrivacyCards } from '../../components/settings/PrivacyCards';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useAccount } from '../../hooks/useAccount';

const POLICY_ICONS = {
  guidelines: 'heart-outline',
  privacy: 'lock-closed-outline',
  'child-safety': 'shield-outline',
  contact: 'mail-outline',
};

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const { gate, email, membership } = useAccount();
  const gateOpen = gate === 'open';
  const plan = membership.plan && t(`account.plans.${membership.plan}`);

  const accountLinks = [
    {
      screen: 'Membership',
      icon: 'star-outline',
      label: t('account.membership'),
      hint: t(`account.states.${membership.state}`, { plan }),
    },
    { screen: 'Standing', icon: 'ribbon-outline', label: t('account.standing') },
    { screen: 'Moderation', icon: 'shield-checkmark-outline', label: t('people:own.moderation') },
    { screen: 'Devices', icon: 'phone-portrait-outline', label: t('account.devices') },
    { screen: 'MyData', icon: 'folder-outline', label: t('account.data'), hint: t('account.dataHint') },
  ];
  const policyLinks = Object.entries(POLICY_ICONS).map(([page, icon]) => ({
    screen: 'Policy',
    params: { page },
    icon,
    label: t(`about.${page}`),
  }));

  return (
    <Screen sky title={t('title')}>
      <ScrollBody>
        <PrivacyCards gateOpen={gateOpen} />
        {gateOpen && <NotificationChoicesCard />}
        <AppearanceCard />
        <LinksCard title={t('account.title')} links={accountLinks} />
        <LinksCard title={t('about.title')} links={policyLinks} />
        <Card>
          <AppText centred tone="muted">
            {t('account.email', { email })}
          </AppText>
          <Button kind="dangerSoft" icon="log-out-outline" label={t('account:signOut.action')} onPress={signOut} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

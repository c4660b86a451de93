import { useTranslation } from 'react-i18next';

import { AccountLinksCard } from '../../components/account/AccountLinksCard';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { BillingTestCard } from '../../components/membership/BillingTestCard';
import { PurchaseCard } from '../../components/membership/PurchaseCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Row, Stack } from '../../components/Stack';
import { useAccount } from '../../hooks/useAccount';

const BENEFITS = ['community', 'plans', 'messages', 'nearby', 'badge'];

export function PaywallScreen() {
  const { t } = useTranslation('membership');
  const pitch = useAccount()?.membership.state === 'expired' ? 'lapsed' : 'new';
  return (
    <Screen sky back={false} title={t('title')}>
      <ScrollBody>
        <Card>
          <Stack gap="xs">
            <AppText heading variant="section">
              {t(`pitch.${pitch}.title`)}
            </AppText>
            <AppText tone="muted">{t(`pitch.${pitch}.body`)}</AppText>
          </Stack>
          {BENEFITS.map((benefit) => (
            <Row key={benefit}>
              <Icon name="checkmark-circle" tone="accentText" />
              <Stack grow>
                <AppText variant="label">{t(`benefits.${benefit}`)}</AppText>
              </Stack>
            </Row>
          ))}
        </Card>
        <PurchaseCard />
        <BillingTestCard />
        <AccountLinksCard />
      </ScrollBody>
    </Screen>
  );
}

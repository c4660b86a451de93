import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BillingTestCard } from '../../components/membership/BillingTestCard';
import { PurchaseCard } from '../../components/membership/PurchaseCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { paidUntil } from '../../rules/membership';
import { formatDate } from '../../utils/time';

const TAGS = { none: 'neutral', active: 'success', grace: 'warning', expired: 'danger' };

export function MembershipScreen() {
  const { t } = useTranslation('membership');
  const { membership } = useAccount();
  const { plan, state, periodEnd } = membership;
  const date = periodEnd && formatDate(state === 'grace' ? paidUntil(membership) : periodEnd);
  return (
    <Screen sky title={t('title')}>
      <ScrollBody>
        <Card gap="sm">
          <Tag kind={TAGS[state]} label={t(`states.${state}`)} />
          {plan && <AppText variant="title">{t(`plans.${plan}`)}</AppText>}
          <AppText tone="muted">{t(`status.${plan === 'lifetime' ? plan : state}`, { date })}</AppText>
        </Card>
        {plan !== 'lifetime' && <PurchaseCard title={state === 'active' ? t('extend') : undefined} />}
        <BillingTestCard />
      </ScrollBody>
    </Screen>
  );
}

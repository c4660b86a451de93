import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBilling } from '../../hooks/membership/useBilling';
import { useAccount } from '../../hooks/useAccount';
import { useServerFacts } from '../../hooks/useServerFacts';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { QueryStatus } from '../QueryStatus';
import { PlanPicker } from './PlanPicker';

/** The plans on sale or, where none are, how to get a membership from the operator. */
export function PurchaseCard({ title }) {
  const { t } = useTranslation('membership');
  const server = useServerFacts();
  const email = useAccount()?.email;
  const { plans, purchase, restore } = useBilling();
  const [chosen, setChosen] = useState('yearly');
  if (!server.data) return <QueryStatus query={server} />;
  if (!plans.data) return <QueryStatus query={plans} />;

  const { billing, operatorContact: contact } = server.data;
  const { price } = plans.data.find(({ id }) => id === chosen);
  return (
    <Card title={title}>
      {billing === 'off' ? (
        <Banner
          icon="mail-outline"
          title={t('off.title')}
          body={t(contact ? 'off.contact' : 'off.body', { contact, email })}
        />
      ) : (
        <>
          <PlanPicker plans={plans.data} value={chosen} onChange={setChosen} />
          <Button
            label={t('buy', { plan: t(`plans.${chosen}`) })}
            busy={purchase.isPending}
            onPress={() => purchase.mutate(chosen)}
          />
          <AppText variant="caption" tone="faint" centred>
            {t(`terms.${chosen}`, { price })}
          </AppText>
          <Banner kind="warning" icon="flask-outline" body={t('test.notice')} />
        </>
      )}
      <Button small kind="quiet" label={t('restore')} busy={restore.isPending} onPress={() => restore.mutate()} />
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { CancelSheet } from '../../components/plans/CancelSheet';
import { Fact } from '../../components/plans/Fact';
import { PlanHeading } from '../../components/plans/PlanHeading';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { useCommitments } from '../../hooks/plans/usePlanList';
import { standingTag } from '../../utils/planLabels';

function Commitment({ plan, onCancel }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  const named = (key) => ({ label: t(key), spokenLabel: `${t(key)}, ${plan.title}` });
  return (
    <Card>
      <PlanHeading plan={plan} />
      {plan.title !== plan.place.name && <Fact icon="location-outline">{plan.place.name}</Fact>}
      <Tag {...standingTag(plan)} />
      {!plan.cancelled && plan.canLeave && (
        <Button
          small
          kind="secondary"
          busy={actions.busy}
          onPress={() => actions.leave()}
          {...named(`leave.${plan.myStatus}`)}
        />
      )}
      {!plan.cancelled && plan.myStatus === 'host' && (
        <Button small kind="dangerSoft" onPress={onCancel} {...named('menu.cancel')} />
      )}
    </Card>
  );
}

/** Lets a member who is behind the paywall or suspended leave or cancel what they are expected at. */
export function MyPlansScreen() {
  const { t } = useTranslation('plans');
  const query = useCommitments();
  const [cancelling, setCancelling] = useState(null);
  return (
    <Screen title={t('myPlans')}>
      <PagedList
        query={query}
        empty={{ icon: 'sunny-outline', title: t('empty.commitments.title'), body: t('empty.commitments.body') }}
        renderItem={({ item }) => <Commitment plan={item} onCancel={() => setCancelling(item)} />}
      />
      {cancelling && <CancelSheet plan={cancelling} onClose={() => setCancelling(null)} />}
    </Screen>
  );
}

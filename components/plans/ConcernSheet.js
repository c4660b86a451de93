import { useTranslation } from 'react-i18next';

import { usePlanMembers } from '../../hooks/plans/usePlan';
import { useConcernForm } from '../../hooks/plans/useSheetForms';
import { useAccount } from '../../hooks/useAccount';
import { PLAN_LIMITS } from '../../rules/plans';
import { Button } from '../Button';
import { FormChoiceChips } from '../Chips';
import { Sheet } from '../Sheet';
import { ShowMore } from '../ShowMore';
import { FormTextField } from '../TextField';

function ConcernForm({ plan, onDone }) {
  const { t } = useTranslation('plans');
  const form = useConcernForm(plan, onDone);
  const companions = usePlanMembers(plan.id, 'companions');
  const isOwnPlan = useAccount().id === plan.hostId;
  const options = [
    ...(isOwnPlan ? [] : [{ value: null, label: t('after.thePlan') }]),
    ...companions.items.map((member) => ({ value: member.id, label: member.displayName })),
  ];
  return (
    <>
      <FormChoiceChips form={form} name="aboutId" label={t('after.about')} options={options} />
      <ShowMore query={companions} />
      <FormTextField
        multiline
        form={form}
        name="note"
        label={t('after.whatHappened')}
        hint={t('after.moderatorsOnly')}
        limit={PLAN_LIMITS.concern}
      />
      <Button label={t('after.send')} busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function ConcernSheet({ plan, onClose }) {
  const { t } = useTranslation('plans');
  return (
    <Sheet title={t('after.concern')} onClose={onClose}>
      <ConcernForm plan={plan} onDone={onClose} />
    </Sheet>
  );
}

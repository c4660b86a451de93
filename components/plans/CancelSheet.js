import { useTranslation } from 'react-i18next';

import { useCancelForm } from '../../hooks/plans/useSheetForms';
import { PLAN_LIMITS } from '../../rules/plans';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';

function CancelForm({ plan, onDone }) {
  const { t } = useTranslation('plans');
  const form = useCancelForm(plan, onDone);
  return (
    <>
      <AppText tone="muted">{t('cancelling.intro')}</AppText>
      <FormTextField multiline form={form} name="reason" label={t('cancelling.reason')} limit={PLAN_LIMITS.note} />
      <Button kind="danger" label={t('cancelling.confirm')} busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function CancelSheet({ plan, onClose }) {
  const { t } = useTranslation('plans');
  return (
    <Sheet title={t('cancelling.title')} onClose={onClose}>
      <CancelForm plan={plan} onDone={onClose} />
    </Sheet>
  );
}

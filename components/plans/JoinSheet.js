import { useTranslation } from 'react-i18next';

import { useJoinForm } from '../../hooks/plans/useSheetForms';
import { mustAsk, PLAN_LIMITS } from '../../rules/plans';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormSwitchRow } from '../SwitchRow';
import { FormTextField } from '../TextField';

function JoinForm({ plan, onDone }) {
  const { t } = useTranslation('plans');
  const form = useJoinForm(plan, onDone);
  const asks = mustAsk(plan);
  const way = [asks && 'ask', plan.full && 'wait'].filter(Boolean).join('_') || 'join';
  return (
    <>
      <AppText tone="muted">{t(`join.intro.${way}`)}</AppText>
      <Banner icon="camera-outline" body={t(`join.photoRules.${plan.photoRule}`)} />
      {asks && (
        <FormTextField
          multiline
          form={form}
          name="note"
          label={t('join.note')}
          placeholder={t('join.notePlaceholder')}
          limit={PLAN_LIMITS.note}
        />
      )}
      <FormSwitchRow form={form} name="unlisted" label={t('join.unlisted')} hint={t('join.unlistedHint')} />
      <Button label={t(`join.confirm.${way}`)} busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function JoinSheet({ plan, onClose }) {
  return (
    <Sheet title={plan.title} onClose={onClose}>
      <JoinForm plan={plan} onDone={onClose} />
    </Sheet>
  );
}

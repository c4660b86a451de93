import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/moderation/useConsole';
import { MEMBERSHIP_PLANS } from '../../rules/membership';
import { REASON_MAX, SUSPENSION_DAYS } from '../../rules/moderation';
import { ACCOUNT_TYPES } from '../../rules/profile';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, FormChoiceChips } from '../Chips';
import { FormDateField } from '../FormDateField';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { FormSwitchRow } from '../SwitchRow';
import { FormTextField } from '../TextField';

function ExtraField({ form, name }) {
  const { t } = useTranslation('moderation');
  const field = { form, name, label: t(`fields.${name}`) };
  const choices = (values, labelOf) => (
    <FormChoiceChips {...field} options={values.map((value) => ({ value, label: labelOf(value) }))} />
  );
  if (name === 'days')
    return choices([...SUSPENSION_DAYS, null], (count) => (count ? t('days', { count }) : t('openEnded')));
  if (name === 'plan') return choices(MEMBERSHIP_PLANS, (plan) => t(`plans.${plan}`));
  if (name === 'accountType') return choices(ACCOUNT_TYPES, (type) => t(`accountTypes.${type}`));
  if (name === 'birthDate') return <FormDateField {...field} />;
  return <FormSwitchRow {...field} label={t(`fields.${name}`)} />;
}

function ActionForm({ action, onDone }) {
  const { t } = useTranslation('moderation');
  const { name, fields = [], suggestions, memberReads, destructive } = action;
  const form = useActionForm(action, onDone);
  return (
    <>
      <AppText tone="muted">{t(`actions.${name}.effect`)}</AppText>
      {fields.map((field) => (
        <ExtraField key={field} form={form} name={field} />
      ))}
      <FormTextField
        multiline
        form={form}
        name="reason"
        label={t('fields.reason')}
        hint={t(memberReads ? 'fields.memberReads' : 'fields.logOnly')}
        limit={REASON_MAX}
      />
      {suggestions && (
        <Row wrap gap="xs">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="button"
              label={t(`suggestions.${suggestion}.name`)}
              onPress={() => form.setValue('reason', t(`suggestions.${suggestion}.text`), { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={t('console.confirm')}
        busy={form.saving}
        onPress={form.submit}
      />
    </>
  );
}

/** Asks for the reason, and whatever else an action from `actions.js` needs, and carries it out. */
export function ActionSheet({ action, onClose }) {
  const { t } = useTranslation('moderation');
  return (
    <Sheet title={t(`actions.${action.name}.label`)} onClose={onClose}>
      <ActionForm action={action} onDone={onClose} />
    </Sheet>
  );
}

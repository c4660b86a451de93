import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PHOTO_RULES, PLAN_AUDIENCES, PLAN_LIMITS } from '../../rules/plans';
import { Card } from '../Card';
import { FormChoiceChips } from '../Chips';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { FormSwitchRow } from '../SwitchRow';
import { FormTextField } from '../TextField';

/** The optional part of the form. It stays folded unless asked for, or unless it holds a fault. */
export function PlanExtras({ form, editing }) {
  const { t } = useTranslation('plans');
  const [unfolded, setUnfolded] = useState(editing);
  const { errors } = useFormState({ control: form.control });
  const open = unfolded || Boolean(errors.bring || errors.meetingPoint);
  const optionsOf = (values, group) => values.map((value) => ({ value, label: t(`${group}.${value}`) }));
  const fieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <Card gap="lg">
      <ListRow
        icon="options-outline"
        label={t('form.extras')}
        hint={!open && t('form.extrasHint')}
        aria-expanded={open}
        end={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />}
        onPress={() => setUnfolded(!open)}
      />
      {open && (
        <>
          <FormChoiceChips {...fieldProps('audience')} options={optionsOf(PLAN_AUDIENCES, 'audiences')} />
          <FormSwitchRow
            {...fieldProps('needsApproval')}
            hint={t(editing ? 'form.approvalEditHint' : 'form.approvalHint')}
          />
          <FormSwitchRow {...fieldProps('newcomerFriendly')} hint={t('form.newcomerHint')} />
          <FormTextField
            multiline
            {...fieldProps('meetingPoint')}
            hint={t('there.private')}
            limit={PLAN_LIMITS.meetingPoint}
          />
          <FormTextField {...fieldProps('bring')} placeholder={t('form.bringPlaceholder')} />
          <FormChoiceChips {...fieldProps('photoRule')} options={optionsOf(PHOTO_RULES, 'photoRules')} />
        </>
      )}
    </Card>
  );
}

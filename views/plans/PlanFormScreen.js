import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormBody } from '../../components/FormBody';
import { PinnedBar } from '../../components/PinnedBar';
import { MomentField } from '../../components/plans/MomentField';
import { PlaceField } from '../../components/plans/PlaceField';
import { PlanExtras } from '../../components/plans/PlanExtras';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { FormTextField } from '../../components/TextField';
import { usePlaceIndex } from '../../hooks/places/usePlaceIndex';
import { usePlan } from '../../hooks/plans/usePlan';
import { usePlanForm } from '../../hooks/plans/usePlanForm';
import { PLAN_LIMITS } from '../../rules/plans';

function PlanForm({ plan, place }) {
  const { t } = useTranslation('plans');
  const { form, moveEndWith } = usePlanForm(plan, place);
  const timeZone = useWatch({ control: form.control, name: 'place' })?.timeZone;
  const editing = Boolean(plan);
  const fieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <>
      <FormBody form={form}>
        <Card gap="lg">
          <PlaceField form={form} fixed={editing} />
          <FormTextField {...fieldProps('title')} placeholder={t('form.titlePlaceholder')} limit={PLAN_LIMITS.title} />
          <MomentField form={form} name="startsAt" timeZone={timeZone} onDateChange={moveEndWith} />
          <MomentField form={form} name="endsAt" timeZone={timeZone} />
          <FormTextField
            multiline
            {...fieldProps('description')}
            placeholder={t('form.descriptionPlaceholder')}
            limit={PLAN_LIMITS.description}
          />
          <FormTextField
            {...fieldProps('capacity')}
            inputMode="numeric"
            placeholder={t('form.noLimit')}
            hint={t('form.capacityHint')}
          />
        </Card>
        <PlanExtras form={form} editing={editing} />
        {editing && <Banner body={t('form.editNotice')} />}
      </FormBody>
      <PinnedBar>
        <Button label={t(editing ? 'form.save' : 'form.create')} busy={form.saving} onPress={form.submit} />
      </PinnedBar>
    </>
  );
}

export function PlanFormScreen({ route }) {
  const { t } = useTranslation('plans');
  const { planId, placeId } = route.params ?? {};
  const { plan, query } = usePlan(planId);
  const index = usePlaceIndex();
  const awaited = (planId && !plan && query) || (placeId && !index.places && index.query);

  return (
    <Screen title={t(planId ? 'menu.edit' : 'form.title')}>
      {awaited ? (
        <ScrollBody>
          <QueryStatus query={awaited} />
        </ScrollBody>
      ) : (
        <PlanForm plan={plan} place={index.places?.find(({ id }) => id === placeId)} />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { isOver } from '../../rules/plans';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Field } from '../Field';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';

export function PlanAbout({ plan }) {
  const { t } = useTranslation('plans');
  const meetingPointComes = plan.hasMeetingPoint && !plan.meetingPoint && !isOver(plan, new Date());
  return (
    <Card title={t('about.title')}>
      {plan.description !== '' && <AppText variant="reading">{plan.description}</AppText>}
      {plan.bring !== '' && (
        <Field label={t('fields.bring')}>
          <AppText variant="reading">{plan.bring}</AppText>
        </Field>
      )}
      <Stack gap="none">
        <ListRow icon="camera-outline" label={t(`photoRules.${plan.photoRule}`)} />
        <ListRow
          icon="eye-outline"
          label={t(`about.audiences.${plan.audience}`)}
          hint={plan.needsApproval && t('about.approval')}
        />
        {meetingPointComes && (
          <ListRow icon="lock-closed-outline" label={t('about.meetingPoint')} hint={t('about.meetingPointHint')} />
        )}
      </Stack>
    </Card>
  );
}

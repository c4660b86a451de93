import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { isConfirmed } from '../../rules/plans';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';

/** The meeting point, and the two things to do before setting out. */
export function GettingThere({ plan }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  if (!isConfirmed(plan.myStatus)) return null;
  return (
    <Card title={t(plan.meetingPoint ? 'fields.meetingPoint' : 'there.title')} gap="sm">
      {plan.meetingPoint && (
        <>
          <AppText selectable variant="reading">
            {plan.meetingPoint}
          </AppText>
          <AppText variant="caption" tone="faint">
            {t('there.private')}
          </AppText>
        </>
      )}
      <Stack gap="none">
        <ListRow
          icon="calendar-outline"
          label={t('there.calendar')}
          hint={t('there.calendarHint')}
          onPress={actions.addToCalendar}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label={t('there.tell')}
          hint={t('there.tellHint')}
          onPress={actions.tellSomeone}
        />
      </Stack>
    </Card>
  );
}

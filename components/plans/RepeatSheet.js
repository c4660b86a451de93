import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRepeatForm } from '../../hooks/plans/useSheetForms';
import { isWholeReading } from '../../rules/plans';
import { daysAfter, daysBetween, toWallClock } from '../../rules/wallClock';
import { formatDay } from '../../utils/planTime';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chips';
import { DateField } from '../DateField';
import { Field } from '../Field';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';

const WEEKS_OFFERED = [1, 2, 3, 4];

/** The next few dates on the plan's weekday that are after both the plan and today. */
function weeklyDates({ startsAt, place }) {
  const today = toWallClock(new Date(), place.timeZone).date;
  const { date } = toWallClock(startsAt, place.timeZone);
  const weeksGone = Math.max(0, Math.floor(daysBetween(date, today) / 7));
  return WEEKS_OFFERED.map((week) => daysAfter(date, 7 * (weeksGone + week)));
}

function RepeatForm({ plan, onDone }) {
  const { t } = useTranslation('plans');
  const form = useRepeatForm(plan, onDone);
  const { field, fieldState } = useController({ control: form.control, name: 'dates' });
  const [other, setOther] = useState('');
  const weekly = weeklyDates(plan);
  const dates = field.value;
  const toggle = (date) =>
    field.onChange(dates.includes(date) ? dates.filter((kept) => kept !== date) : [...dates, date]);

  function addOther() {
    if (!dates.includes(other)) toggle(other);
    setOther('');
  }

  return (
    <>
      <AppText tone="muted">{t('repeat.intro')}</AppText>
      <Field label={t('repeat.dates')} error={fieldState.error?.message}>
        <Row wrap>
          {[...new Set([...weekly, ...dates])].sort().map((date) => (
            <Chip
              key={date}
              label={formatDay(date, 'UTC')}
              selected={dates.includes(date)}
              onPress={() => toggle(date)}
            />
          ))}
        </Row>
      </Field>
      <DateField label={t('repeat.other')} value={other} startAt={weekly[0]} onChange={setOther} />
      {isWholeReading({ date: other, time: '00:00' }) && (
        <Button small kind="secondary" icon="add" label={t('repeat.add')} onPress={addOther} />
      )}
      <Button label={t('repeat.confirm', { count: dates.length })} busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function RepeatSheet({ plan, onClose }) {
  const { t } = useTranslation('plans');
  return (
    <Sheet title={t('menu.repeat')} onClose={onClose}>
      <RepeatForm plan={plan} onDone={onClose} />
    </Sheet>
  );
}

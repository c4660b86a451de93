import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { isWholeReading } from '../../rules/plans';
import { fromWallClock } from '../../rules/wallClock';
import { differsFromOwnTime, formatMoment, zoneName } from '../../utils/planTime';
import { DateField } from '../DateField';
import { Field } from '../Field';

/** A date and a time on the clocks of `timeZone`, with the member's own time under them when it differs. */
export function MomentField({ form, name, timeZone, onDateChange }) {
  const { t } = useTranslation('plans');
  const { field, fieldState } = useController({ control: form.control, name });
  const { date, time } = field.value;
  const instant = timeZone && isWholeReading(field.value) && fromWallClock(field.value, timeZone);
  const hint =
    instant &&
    differsFromOwnTime(instant, timeZone) &&
    t('time.both', { zone: zoneName(timeZone), time: formatMoment(instant) });

  function changeDate(next) {
    onDateChange?.(next, date);
    field.onChange({ date: next, time });
  }

  return (
    <Field hint={hint || undefined} error={fieldState.error?.message}>
      <View style={styles.pair}>
        <View style={styles.date}>
          <DateField label={t(`fields.${name}.date`)} value={date} onChange={changeDate} />
        </View>
        <View style={styles.time}>
          <DateField
            mode="time"
            label={t(`fields.${name}.time`)}
            value={time}
            onChange={(next) => field.onChange({ date, time: next })}
          />
        </View>
      </View>
    </Field>
  );
}

// iOS opens its wheels inside the field, and they need the form's whole width.
const half = (flexBasis) => (Platform.OS === 'ios' ? { width: '100%' } : { flexGrow: 1, flexBasis });

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: half(160),
  time: half(140),
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field } from './Field';
import { useInputStyles } from './TextField';
import { Touchable } from './Touchable';

// The picker works in UTC, where every date and time exists, so the phone's own zone never moves a value.
const MODES = {
  date: {
    toDate: (value) => new Date(`${value}T12:00:00Z`),
    toValue: (date) => date.toISOString().slice(0, 10),
    style: { dateStyle: 'medium' },
  },
  time: {
    toDate: (value) => new Date(`2000-01-01T${value}:00Z`),
    toValue: (date) => date.toISOString().slice(11, 16),
    style: { timeStyle: 'short' },
  },
};

/** A date (`YYYY-MM-DD`) or, with `mode="time"`, a time (`HH:mm`), with no zone. An empty one opens at `startAt`. */
export function DateField({ label, hint, error, mode = 'date', value, startAt, onChange, disabled }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const styles = useInputStyles();
  const [open, setOpen] = useState(false);
  const { toDate, toValue, style } = MODES[mode];
  const picked = value || startAt ? toDate(value || startAt) : new Date();
  const shown = value ? picked.toLocaleString(undefined, { ...style, timeZone: 'UTC' }) : t('choose');

  const picker = { mode, value: picked, timeZoneName: 'UTC', onValueChange: (_event, date) => onChange(toValue(date)) };
  // iOS's picker stays in the form. Android's is a dialog, which as a component would be reset by every render.
  const press = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(!open));

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}, ${shown}`}
        disabled={disabled}
        onPress={press}
        style={[styles.input, open && styles.focused, error && styles.wrong]}
      >
        <AppText variant="reading" tone={value ? 'text' : 'faint'}>
          {shown}
        </AppText>
      </Touchable>
      {open && <DateTimePicker {...picker} display="spinner" themeVariant={dark ? 'dark' : 'light'} />}
    </Field>
  );
}

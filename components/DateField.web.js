import { unstable_createElement as createElement } from 'react-native-web';

import { useTheme } from '../hooks/useTheme';
import { Field } from './Field';
import { useInputStyles } from './TextField';

const INPUT = { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', fontFamily: 'System' };

export function DateField({ label, hint, error, mode = 'date', value, onChange, disabled }) {
  const styles = useInputStyles();
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  return (
    <Field label={label} hint={hint} error={error}>
      {createElement('input', {
        type: mode,
        'aria-label': label,
        value: value ?? '',
        disabled,
        onChange: (event) => onChange(event.target.value),
        style: [styles.input, INPUT, { colorScheme }, error && styles.wrong],
      })}
    </Field>
  );
}

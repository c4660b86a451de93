import { useController } from 'react-hook-form';

import { radius, size, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** Alone it is a toggle. */
export function Chip({ label, icon, selected, role = 'checkbox', ...props }) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'muted';
  return (
    <Touchable
      haptic
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One choice among `options`, which are `{value, label, icon}`. */
export function ChoiceChips({ label, hint, error, options, value, onChange, disabled }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(({ value: choice, ...chip }) => (
          <Chip
            key={choice}
            role="radio"
            selected={choice === value}
            disabled={disabled}
            onPress={() => onChange(choice)}
            {...chip}
          />
        ))}
      </Row>
    </Field>
  );
}

export function FormChoiceChips({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return <ChoiceChips value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

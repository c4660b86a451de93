import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { radius, space } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { countCharacters } from '../rules/text';
import { AppText } from './AppText';
import { Field } from './Field';

/** `limit` shows a counter. It does not stop the typing, which could cut an emoji in half. */
export function TextField({ label, hint, error, limit, value, multiline, onBlur, style, ...props }) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const used = limit && countCharacters(value);
  const counter = limit && (
    <AppText variant="caption" tone={used > limit ? 'danger' : 'faint'}>{`${used}/${limit}`}</AppText>
  );

  return (
    <Field label={label} note={counter} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.faint}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, multiline && styles.tall, focused && styles.focused, error && styles.wrong, style]}
        {...props}
      />
    </Field>
  );
}

/** A `TextField` bound to a field of `useSchemaForm`. */
export function FormTextField({ form, name, error, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}

export const useInputStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.well,
    color: colors.text,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // `fieldSizing` lets a browser's field grow with its text, as a phone's does.
  tall: { minHeight: 104, textAlignVertical: 'top', fieldSizing: 'content' },
  focused: { borderColor: colors.accentText },
  wrong: { borderColor: colors.danger },
}));

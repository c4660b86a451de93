import { useController } from 'react-hook-form';

import { DateField } from './DateField';

export function FormDateField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return <DateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';

import { showError } from '../services/ErrorService';
import { showToast } from '../stores/overlayStore';

/** A form checked by a schema from `rules/`. The server's refusals land beside their fields, and nothing typed is lost. */
export function useSchemaForm(schema, defaultValues, save) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function trySaving(values) {
    try {
      await save(values, form);
    } catch (error) {
      const faults = Object.entries(error.fields ?? {}).filter(([field]) => field in defaultValues);
      for (const [field, message] of faults) form.setError(field, { message }, { shouldFocus: true });
      if (faults.length === 0) showError(error, submit);
    }
  }

  // In a long form the field at fault may be out of sight.
  const pointToFaults = () => Object.keys(defaultValues).length > 3 && showToast(t('checkFields'));
  const submit = () => form.handleSubmit(trySaving, pointToFaults)();
  return { ...form, submit, saving: form.formState.isSubmitting };
}

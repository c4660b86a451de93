import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUsernameCheck } from '../../hooks/account/useUsernameCheck';
import { useAccount } from '../../hooks/useAccount';
import { FormTextField } from '../TextField';

/** Checks as the member types whether the name is free. */
export function UsernameField({ form }) {
  const { t } = useTranslation('account');
  const typed = useWatch({ control: form.control, name: 'username' });
  const { available, problem } = useUsernameCheck(typed);
  const isOwn = typed === useAccount()?.profile?.username;
  return (
    <FormTextField
      form={form}
      name="username"
      label={t('username.label')}
      hint={t(available && !isOwn ? 'username.free' : 'username.advice')}
      error={available === false ? t('username.taken') : problem}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}

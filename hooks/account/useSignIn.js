import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { emailCodeBody, verifyBody } from '../../rules/auth';
import { api } from '../../services/ApiService';
import { SessionService } from '../../services/SessionService';
import { showToast } from '../../stores/overlayStore';
import { useSchemaForm } from '../useSchemaForm';

export function useSignIn() {
  const [sentTo, setSentTo] = useState(null);
  const sendCode = (email) => api.post('/auth/email-code', { email });

  const codeForm = useSchemaForm(verifyBody.pick({ code: true }), { code: '' }, async ({ code }) => {
    const { token } = await api.post('/auth/verify', { email: sentTo, code });
    await SessionService.begin(token);
  });

  const emailForm = useSchemaForm(emailCodeBody, { email: '' }, async ({ email }) => {
    await sendCode(email);
    codeForm.reset();
    setSentTo(email);
  });

  const resend = useMutation({
    mutationFn: () => sendCode(sentTo),
    onSuccess: () => showToast(t('account:code.resent')),
  });

  return { sentTo, emailForm, codeForm, resend, changeEmail: () => setSentTo(null) };
}

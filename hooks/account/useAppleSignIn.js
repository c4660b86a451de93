import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../services/ApiService';
import { askApple, isAppleSignInAvailable } from '../../services/appleSignIn';
import { describeError } from '../../services/ErrorService';
import { SessionService } from '../../services/SessionService';
import { showToast } from '../../stores/overlayStore';
import { useServerFacts } from '../useServerFacts';

async function signIn() {
  const proof = await askApple();
  if (proof) await SessionService.begin((await api.post('/auth/apple', proof)).token);
}

export function useAppleSignIn() {
  const configured = useServerFacts().data?.appleSignIn;
  const available = useQuery({ queryKey: ['appleSignIn'], queryFn: isAppleSignInAvailable }).data;
  // A 401 is usually silent, because it leads to Sign-in; here it is the answer.
  const { mutate } = useMutation({
    mutationFn: signIn,
    meta: { silent: true },
    onError: (error) => showToast(describeError(error)),
  });
  return { offered: Boolean(configured && available), start: () => mutate() };
}

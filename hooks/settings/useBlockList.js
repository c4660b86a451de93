import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { refreshEverything } from '../../services/QueryService';
import { confirm, showToast } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';

export const useBlockList = () => usePagedQuery(['blocks'], '/blocks');

export function useUnblock() {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ id }) => api.delete(`/blocks/${id}`),
    onSuccess() {
      showToast(t('settings:blocked.done'));
      return refreshEverything();
    },
  });

  async function unblock({ id, displayName }) {
    const sure = await confirm({
      title: displayName
        ? t('settings:blocked.question', { name: displayName })
        : t('settings:blocked.questionNameless'),
      body: t('settings:blocked.body'),
      confirmLabel: t('settings:blocked.unblock'),
    });
    if (sure) mutate({ id });
  }
  return { unblock, busyId: isPending ? variables.id : null };
}

import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { saveFromServer } from '../../services/saveFile';
import { SessionService } from '../../services/SessionService';
import { confirm, showToast } from '../../stores/overlayStore';

export function useMyData() {
  const download = useMutation({ mutationFn: () => saveFromServer('/me/export', 'my-data.zip', 'application/zip') });
  const deletion = useMutation({
    mutationFn: SessionService.deleteAccount,
    onSuccess: () => showToast(t('data:delete.done')),
  });

  async function askToDelete() {
    const sure = await confirm({
      destructive: true,
      icon: 'trash-outline',
      title: t('data:delete.confirmTitle'),
      body: t('data:delete.confirmBody'),
      confirmLabel: t('data:delete.confirm'),
    });
    if (sure) deletion.mutate();
  }

  return { download, askToDelete, deleting: deletion.isPending };
}

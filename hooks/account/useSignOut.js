import { t } from 'i18next';

import { SessionService } from '../../services/SessionService';
import { countUnsentItems } from '../../stores/accountStores';
import { confirm } from '../../stores/overlayStore';

async function signOut() {
  const count = countUnsentItems();
  const sure = await confirm({
    icon: 'log-out-outline',
    title: t('account:signOut.title'),
    body: count > 0 ? t('account:signOut.unsent', { count }) : t('account:signOut.body'),
    confirmLabel: t('account:signOut.action'),
    destructive: count > 0,
  });
  if (sure) await SessionService.signOut();
}

export const useSignOut = () => signOut;

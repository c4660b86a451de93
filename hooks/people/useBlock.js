import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { showError } from '../../services/ErrorService';
import { refreshEverything } from '../../services/QueryService';
import { confirm, showToast } from '../../stores/overlayStore';

async function block(member) {
  const name = member.displayName;
  const sure = await confirm({
    icon: 'ban-outline',
    title: t('people:blocking.title', { name }),
    body: t('people:blocking.body'),
    confirmLabel: t('block'),
    destructive: true,
  });
  if (!sure) return false;

  try {
    await api.put(`/blocks/${member.id}`);
  } catch (error) {
    showError(error);
    return false;
  }
  showToast(t('people:blocking.done', { name }));
  refreshEverything();
  return true;
}

/** Gives a function that asks, blocks a member, and resolves to whether it did. */
export const useBlock = () => block;

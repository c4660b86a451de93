import { t } from 'i18next';

import { PostOutbox, useOutboxStore } from '../../services/feed/PostOutbox';
import { useSendingStore } from '../../stores/feed/feedStores';
import { confirm } from '../../stores/overlayStore';

export const useUnsentPosts = () => useOutboxStore((state) => state.items);

export function useUnsentPost(item) {
  const progress = useSendingStore((state) => (state.id === item.id ? state.progress : null));

  async function remove() {
    const question = { icon: 'trash-outline', title: t('feed:outbox.deleteTitle'), confirmLabel: t('delete') };
    if (await confirm({ ...question, destructive: true })) await PostOutbox.remove(item);
  }
  return { progress, remove, retry: () => PostOutbox.retry(item) };
}

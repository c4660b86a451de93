import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { confirm } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';
import { usePlaceChange } from './usePlace';

/** `queue` is `places`, `gallery` or `removed-places`. */
export function usePlaceQueue(queue) {
  const { mutate } = usePlaceChange(({ id, action }) => api.post(`/moderation/${queue}/${id}/decision`, { action }));
  const { mutate: restore } = usePlaceChange((id) => api.post(`/moderation/places/${id}/restore`));
  return {
    restore,
    query: usePagedQuery(['moderation', 'placeQueue', queue], `/moderation/${queue}`),
    approve: (id) => mutate({ id, action: 'approve' }),
    async reject(id, name) {
      const question = {
        title: t('places:queue.rejectTitle', { name }),
        confirmLabel: t('places:queue.reject'),
        destructive: true,
      };
      if (await confirm(question)) mutate({ id, action: 'reject' });
    },
  };
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/ApiService';
import { refreshContacts } from '../../services/chat/contacts';
import { confirm } from '../../stores/overlayStore';

/** What a member can do about a request, a friendship or a conversation. `busy` lasts until the lists show the result. */
export function useRequestActions() {
  const { t } = useTranslation('chat');
  const { mutate, isPending } = useMutation({ mutationFn: (call) => call(), onSettled: refreshContacts });

  async function askFirst(question, member, call) {
    const wording = (part) => t(`${question}.${part}`, { name: member.displayName });
    const asked = { title: wording('title'), body: wording('body'), confirmLabel: wording('action') };
    if (await confirm({ ...asked, destructive: true })) mutate(call);
  }

  return {
    busy: isPending,
    addFriend: (member) => mutate(() => api.post('/requests', { kind: 'friend', toId: member.id })),
    accept: (id, onDone) => mutate(() => api.post(`/requests/${id}/accept`).then(onDone)),
    decline: (id, onDone) => mutate(() => api.post(`/requests/${id}/decline`).then(onDone)),
    withdraw: (id, member) => askFirst('withdraw', member, () => api.delete(`/requests/${id}`)),
    unfriend: (member) => askFirst('unfriend', member, () => api.delete(`/friends/${member.id}`)),
    end: ({ id, member }) => askFirst('end', member, () => api.post(`/conversations/${id}/end`)),
    setMuted: ({ id }, muted) => mutate(() => api.patch(`/conversations/${id}`, { muted })),
  };
}

import { useShallow } from 'zustand/react/shallow';

import { useOutboxStore, usePassingStore } from '../../stores/chat/chatStores';

const within = (id) => (item) => item.conversationId === id;

export const useTypists = (id) => usePassingStore(useShallow((state) => state.typing.filter(within(id))));

export const useUnsent = (id) => useOutboxStore(useShallow((state) => state.pending.filter(within(id))));

/** A refused message whose conversation is gone, so that no row of the list can tell of it. */
export const useStrandedMessage = () =>
  useOutboxStore((state) => state.pending.find(({ failure }) => failure?.code === 'not_found'));

/** From 0 to 1 while a message's file is uploading. */
export const useUploadProgress = (clientId) => usePassingStore((state) => state.progress[clientId]);

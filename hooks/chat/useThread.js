import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { conversationsQuery } from '../../services/chat/chatLists';
import { ChatService } from '../../services/chat/ChatService';
import { EMPTY_THREAD } from '../../services/chat/engine/timeline';
import { queryClient } from '../../services/QueryService';
import { useHistoryStore, useOutboxStore } from '../../stores/chat/chatStores';
import { useOnScreen } from './useOnScreen';

const fromList = (id) =>
  queryClient
    .getQueryData(conversationsQuery.queryKey)
    ?.pages.flatMap(({ items }) => items)
    .find((conversation) => conversation.id === id);

const outlineOf = ({ conversation, messages, version, hasOlder, newSince, gone, error }) => ({
  conversation,
  hasOlder,
  gone,
  error,
  begun: version !== null || messages.length > 0,
  fresh: newSince !== undefined,
});

/**
 * One conversation, kept current while this is mounted. It is `fresh` once the server has confirmed it. Its messages
 * come from `useThreadRows`, so that a new one redraws only the list.
 */
export function useThread(id) {
  const outline = useHistoryStore(useShallow((state) => outlineOf(state.threads[id] ?? EMPTY_THREAD)));
  const { begun, gone, error, hasOlder, fresh } = outline;
  const showsList = useOutboxStore(({ pending }) => begun || pending.some((item) => item.conversationId === id));
  const older = useMutation({ mutationFn: () => ChatService.loadOlder(id), meta: { silent: true } });

  useEffect(() => ChatService.watch(id), [id]);
  useOnScreen(id);

  return {
    id,
    // The list's copy is enough to write a message offline.
    conversation: gone ? null : (outline.conversation ?? fromList(id)),
    showsList,
    gone,
    error,
    hasOlder,
    fresh,
    olderFailed: older.isError,
    loadOlder: () => hasOlder && !older.isPending && older.mutate(),
    refetch: () => ChatService.sync(id),
  };
}

/** A message that can still be answered. */
export const useStandingMessage = (conversationId, messageId) =>
  useHistoryStore(
    ({ threads }) =>
      messageId && threads[conversationId]?.messages.find(({ id, deleted }) => id === messageId && !deleted),
  );

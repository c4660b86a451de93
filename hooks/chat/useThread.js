import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { ChatService } from '../../services/chat/ChatService';
import { EMPTY_THREAD, withReaction } from '../../services/chat/engine/timeline';
import { queryClient } from '../../services/QueryService';
import { useHistoryStore, usePassingStore } from '../../stores/chat/chatStores';
import { layOutRows } from '../../utils/chatRows';
import { useAccount } from '../useAccount';
import { CONVERSATIONS_KEY } from './useChatLists';
import { useUnsent } from './useChatSignals';
import { useOnScreen } from './useOnScreen';

const fromList = (id) =>
  queryClient
    .getQueryData(CONVERSATIONS_KEY)
    ?.pages.flatMap(({ items }) => items)
    .find((conversation) => conversation.id === id);

/** One conversation, kept current while this is mounted. It is `fresh` once the server has confirmed it. */
export function useThread(id) {
  const myId = useAccount()?.id;
  const thread = useHistoryStore((state) => state.threads[id] ?? EMPTY_THREAD);
  const wishes = usePassingStore((state) => state.wishedReactions);
  const pending = useUnsent(id);
  const older = useMutation({ mutationFn: () => ChatService.loadOlder(id), meta: { silent: true } });

  useEffect(() => ChatService.watch(id), [id]);
  useOnScreen(id);

  const { hasOlder, newSince, gone, error } = thread;
  // The list's copy is enough to write a message offline.
  const conversation = gone ? null : (thread.conversation ?? fromList(id));
  const peerReadSeq = conversation?.peerReadSeq;
  const rows = useMemo(() => {
    const messages = thread.messages.map((one) => (one.id in wishes ? withReaction(one, wishes[one.id]) : one));
    return layOutRows({ messages, pending, hasOlder, newSince, peerReadSeq, myId });
  }, [thread.messages, wishes, pending, hasOlder, newSince, peerReadSeq, myId]);

  return {
    conversation,
    rows,
    gone,
    error,
    hasOlder,
    loaded: thread.version !== null,
    fresh: newSince !== undefined,
    olderFailed: older.isError,
    loadOlder: () => hasOlder && !older.isPending && older.mutate(),
    refetch: () => ChatService.sync(id),
  };
}

import { useMemo, useState } from 'react';

import { EMPTY_THREAD, withReaction } from '../../services/chat/engine/timeline';
import { useHistoryStore, usePassingStore } from '../../stores/chat/chatStores';
import { layOutRows } from '../../utils/chatRows';
import { useAccount } from '../useAccount';
import { useUnsent } from './useChatSignals';

/** The rows of a `useThread`, with the messages and reactions that are still on their way. */
export function useThreadRows({ id, conversation }) {
  const myId = useAccount()?.id;
  const { messages: held, hasOlder, newSince } = useHistoryStore((state) => state.threads[id] ?? EMPTY_THREAD);
  const wishes = usePassingStore((state) => state.wishedReactions);
  const pending = useUnsent(id);
  const peerReadSeq = conversation?.peerReadSeq;
  const [known] = useState(() => new WeakMap());

  return useMemo(() => {
    const messages = held.map((one) => (one.id in wishes ? withReaction(one, wishes[one.id]) : one));
    return layOutRows({ messages, pending, hasOlder, newSince, peerReadSeq, myId }, known);
  }, [held, wishes, pending, hasOlder, newSince, peerReadSeq, myId, known]);
}

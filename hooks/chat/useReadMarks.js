import { useEffect } from 'react';

import { ChatService } from '../../services/chat/ChatService';
import { useIsOnShow } from '../useIsOnShow';
import { useOnline } from '../useOnline';

// Long enough for the list to settle, and for a burst of messages to need one mark.
const GLANCE_MS = 300;

/** Marks `lastSeen` as read, provided that the member can really be looking at it. */
export function useReadMarks({ conversation, fresh }, lastSeen) {
  const looking = [useIsOnShow(), useOnline(), fresh].every(Boolean);
  const due = looking && conversation?.state !== 'invited' && lastSeen?.seq > conversation?.readSeq;
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(ChatService.markRead, GLANCE_MS, lastSeen);
    return () => clearTimeout(timer);
  }, [due, lastSeen]);
}

import { randomUUID } from 'expo-crypto';

import { useHistoryStore, useOutboxStore, usePassingStore } from '../../stores/chat/chatStores';
import { useSessionStore } from '../../stores/sessionStore';
import { api } from '../ApiService';
import { UploadService } from '../media/UploadService';
import { SocketService } from '../SocketService';
import { signedInMemberId } from './contacts';
import { createChatEngine } from './engine/index.js';

export const ChatService = createChatEngine({
  api,
  socket: SocketService,
  uploads: UploadService,
  stores: { outbox: useOutboxStore, history: useHistoryStore, passing: usePassingStore },
  memberId: signedInMemberId,
  newId: randomUUID,
});

// A device that was signed out from afar keeps its outbox, but nothing that others wrote.
useSessionStore.subscribe(({ token }, before) => before.token && !token && useHistoryStore.setState({ threads: {} }));

import EventEmitter from 'eventemitter3';
import { t } from 'i18next';

import { choiceOf } from '../rules/notifications';
import { NOTIFICATION_LIST, usePassingStore } from '../stores/chat/chatStores';
import { nameConversation, summariseMessage } from '../utils/chat';
import { describeNotification } from '../utils/notifications';
import { api } from './ApiService';
import { signedInMemberId } from './chat/contacts';
import { readNotificationChoices } from './notificationChoices';
import { queryClient } from './QueryService';
import { SocketService } from './SocketService';

const notices = new EventEmitter();
let stops = [];

const readConversation = (id) =>
  queryClient
    .fetchQuery({ queryKey: ['conversation', id], queryFn: () => api.get(`/conversations/${id}`), staleTime: Infinity })
    // Without knowing that it is not muted, say nothing: the badge still tells.
    .catch(() => null);

async function announceMessage(message) {
  const { conversationId, senderId, sender } = message;
  if (senderId === signedInMemberId() || conversationId === usePassingStore.getState().onScreen) return;

  const conversation = await readConversation(conversationId);
  const choices = readNotificationChoices();
  const wanted = conversation?.kind === 'group' ? choices.group : choices.messages;
  if (!wanted || conversation?.state !== 'open' || conversation.muted) return;

  const direct = conversation.kind === 'direct';
  const summary = summariseMessage(message);
  const preview = direct ? summary : t('chat:list.from', { name: sender?.displayName, text: summary });
  notices.emit('notice', {
    icon: 'chatbubble',
    text: t(direct ? 'chat:notice.direct' : 'chat:notice.group', { name: nameConversation(conversation) }),
    preview: choices.messagePreviews ? preview : null,
    screen: 'Conversation',
    params: { conversationId },
  });
}

function announceEntry(entry) {
  const choice = choiceOf(entry.kind);
  const { onScreen } = usePassingStore.getState();
  const inSight =
    onScreen === NOTIFICATION_LIST || (entry.subjectType === 'conversation' && entry.subjectId === onScreen);
  if (inSight || (choice && !readNotificationChoices()[choice])) return;
  notices.emit('notice', describeNotification(entry));
}

/** Notices inside the app, made from socket events. A notice is `{icon, text, preview, screen, params}`. */
export const PushService = {
  register() {
    PushService.unregister();
    stops = [SocketService.on('message.new', announceMessage), SocketService.on('notification.new', announceEntry)];
  },

  /** Returns the function that stops listening. */
  onNotification(listener) {
    notices.on('notice', listener);
    return () => notices.off('notice', listener);
  },

  unregister() {
    stops.splice(0).forEach((stop) => stop());
  },
};

import { ME, sampleConversation, sampleMessage } from '../../jest/chatSamples';
import { answerWith } from '../../jest/render';
import { DEFAULT_NOTIFICATION_CHOICES } from '../../rules/notifications';
import { NOTIFICATION_LIST, usePassingStore } from '../../stores/chat/chatStores';
import { notificationChoicesQuery } from '../notificationChoices';
import { PushService } from '../PushService';
import { queryClient } from '../QueryService';
import { SocketService } from '../SocketService';

jest.mock('../SocketService', () => ({ SocketService: require('../memorySocket').createMemorySocket() }));

const MESSAGE = ['message.new', sampleMessage(1, { text: 'See you at the beach' })];
const REQUEST = ['notification.new', { kind: 'chat_request', subjectType: 'request', actor: ME, detail: {} }];

async function noticesFor([event, data], { choices, conversation, onScreen = null } = {}) {
  answerWith({ 'GET /conversations/chat': sampleConversation(conversation) });
  queryClient.setQueryData(['me'], ME);
  queryClient.setQueryData(notificationChoicesQuery.queryKey, { ...DEFAULT_NOTIFICATION_CHOICES, ...choices });
  usePassingStore.setState({ onScreen });

  const notices = [];
  const stopListening = PushService.onNotification((notice) => notices.push(notice));
  SocketService.server.emit(event, data);
  await new Promise((resolve) => setTimeout(resolve));
  stopListening();
  return notices;
}

beforeEach(() => {
  SocketService.server.open();
  PushService.register();
});

test('a message is announced without its text, and opens its conversation', async () => {
  expect(await noticesFor(MESSAGE)).toMatchObject([
    { text: 'New message from Ben', preview: null, screen: 'Conversation', params: { conversationId: 'chat' } },
  ]);
});

test('the text shows once previews are switched on', async () => {
  const notices = await noticesFor(MESSAGE, { choices: { messagePreviews: true } });
  expect(notices).toMatchObject([{ preview: 'See you at the beach' }]);
});

test.each([
  ['messages are switched off', { choices: { messages: false } }],
  ['the conversation is muted', { conversation: { muted: true } }],
  ['the conversation is on screen', { onScreen: 'chat' }],
  ['it belongs to a request', { conversation: { state: 'invited' } }],
  ['it is in the Community group', { conversation: { kind: 'group' } }],
])('a message is not announced when %s', async (_, circumstances) => {
  expect(await noticesFor(MESSAGE, circumstances)).toEqual([]);
});

test('a request opens the inbox, unless requests are switched off or the service is unregistered', async () => {
  expect(await noticesFor(REQUEST)).toMatchObject([{ params: { screen: 'Chats', params: { segment: 'requests' } } }]);
  expect(await noticesFor(REQUEST, { choices: { requests: false } })).toEqual([]);
  PushService.unregister();
  expect(await noticesFor(REQUEST)).toEqual([]);
});

test('a notification is not announced over the list that shows it, but a message is', async () => {
  expect(await noticesFor(REQUEST, { onScreen: NOTIFICATION_LIST })).toEqual([]);
  expect(await noticesFor(MESSAGE, { onScreen: NOTIFICATION_LIST })).toHaveLength(1);
});

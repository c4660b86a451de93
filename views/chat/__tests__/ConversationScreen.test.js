import { act, fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';

import { ME, sampleConversation, sampleMessage } from '../../../jest/chatSamples';
import { answerWith, renderScreen } from '../../../jest/render';
import { ApiError } from '../../../services/ApiService';
import { ChatService } from '../../../services/chat/ChatService';
import { pickMedia } from '../../../services/media/picker';
import { UploadService } from '../../../services/media/UploadService';
import { queryClient } from '../../../services/QueryService';
import { SocketService } from '../../../services/SocketService';
import { countUnsentItems, wipeAccountStores } from '../../../stores/accountStores';
import { ConversationScreen } from '../ConversationScreen';

jest.mock('../../../services/SocketService', () => ({
  SocketService: require('../../../services/memorySocket').createMemorySocket(),
}));
jest.mock('../../../services/media/picker', () => ({ pickMedia: jest.fn() }));

const { server } = SocketService;
const lastSent = () => server.received('message.send').at(-1);
const bubble = (name) => screen.findByRole('button', { name });
let stop;

async function open(conversation) {
  const page = { items: [sampleMessage(1)], next: null, version: 1, epoch: 0 };
  answerWith({
    'GET /conversations/chat': sampleConversation({ readSeq: 1, ...conversation }),
    'GET /conversations/chat/messages': page,
    'GET /conversations/chat/changes': page,
  });
  queryClient.setQueryData(['me'], ME);
  renderScreen(ConversationScreen, { conversationId: 'chat' });
  await bubble(/Number 1/);
}

async function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

beforeEach(() => {
  jest.useFakeTimers();
  stop = ChatService.start();
  server.open();
});

afterEach(async () => {
  stop();
  await act(wipeAccountStores);
});

test('a message shows at once, and its tick follows the server', async () => {
  await open();
  await write('Hello');
  await bubble('You: Hello, Sending');
  expect(screen.getByLabelText('Message').props.value).toBe('');

  act(() => server.emit('message.new', sampleMessage(2, { sender: ME, text: 'Hello', clientId: lastSent().clientId })));
  await bubble(/^You: Hello.*Sent$/);
  act(() => server.emit('receipt', { conversationId: 'chat', memberId: 'ben', seq: 2 }));
  await bubble(/^You: Hello.*Read$/);
});

test('a message that is too long is kept in the input and not sent', async () => {
  await open();
  await write('x'.repeat(2003));
  expect(screen.getByText('Too long by 3')).toBeOnTheScreen();
  expect(countUnsentItems()).toBe(0);
});

test('when one of several photos cannot be queued, sending again does not repeat the others', async () => {
  await open();
  act(server.close);
  pickMedia.mockResolvedValue(['one', 'two'].map((name) => ({ uri: `file:///${name}.jpg`, kind: 'photo' })));
  const keep = jest.spyOn(UploadService, 'keep').mockImplementation(async (local) => local);
  keep.mockImplementationOnce(async (local) => local).mockRejectedValueOnce(new ApiError(0, { code: 'offline' }));
  fireEvent.press(screen.getByRole('button', { name: t('chat:composer.attach') }));
  await act(async () => fireEvent.press(screen.getByText(t('chat:composer.library'))));

  await write('');
  expect(countUnsentItems()).toBe(1);
  await write('');
  expect(countUnsentItems()).toBe(2);
});

test('signing out leaves nothing for the next member to see or send', async () => {
  await open();
  act(server.close);
  await write('Private');
  expect(countUnsentItems()).toBe(1);

  await act(wipeAccountStores);
  expect(screen.queryByText(/Private|Number 1/)).toBeNull();
  await act(async () => server.open());
  expect(lastSent()?.text).not.toBe('Private');
});

test('a waiting request locks the input and says why', async () => {
  await open({ state: 'requested' });
  expect(screen.getByText('You can write again once Ben accepts your request.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

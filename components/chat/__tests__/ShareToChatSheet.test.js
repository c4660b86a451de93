import { act, fireEvent, screen } from '@testing-library/react-native';

import { sampleConversation } from '../../../jest/chatSamples';
import { answerWith, renderScreen } from '../../../jest/render';
import { useOutboxStore } from '../../../stores/chat/chatStores';
import { ShareToChatSheet } from '../ShareToChatSheet';

test("it offers open conversations other than the plan's own, and queues the card", async () => {
  const items = [
    sampleConversation(),
    sampleConversation({ id: 'waiting', state: 'requested', member: { displayName: 'Cat' } }),
    sampleConversation({ id: 'plan', kind: 'plan', title: 'Morning swim', member: null }),
  ];
  answerWith({ 'GET /conversations': { items, next: null } });
  const onClose = jest.fn();
  renderScreen(() => <ShareToChatSheet planId="plan" onClose={onClose} />);

  const offered = await screen.findByRole('button', { name: /^Send to/ });
  await act(async () => fireEvent.press(offered));

  expect(useOutboxStore.getState().pending).toMatchObject([{ conversationId: 'chat', planId: 'plan' }]);
  expect(screen.getByText('Shared with Ben.')).toBeOnTheScreen();
  expect(onClose).toHaveBeenCalled();
});

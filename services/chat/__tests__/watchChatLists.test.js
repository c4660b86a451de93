import { COMMUNITY_ID } from '../../../rules/chat';
import { SocketService } from '../../SocketService';
import { refetchAfresh } from '../contacts';
import { followGroupClosely, watchChatLists } from '../watchChatLists';

jest.mock('../../SocketService', () => ({ SocketService: { on: jest.fn(() => () => {}) } }));
jest.mock('../../pagedQuery', () => ({ pagedQuery() {}, keepLoaded: () => () => {} }));
jest.mock('../contacts', () => ({ refetchAfresh: jest.fn() }));
jest.useFakeTimers();

test('a busy Community group is followed closely only while the Chats tab is on show', async () => {
  watchChatLists();
  const [, hear] = SocketService.on.mock.calls.find(([event]) => event === 'message.new');
  async function refetchesWhileTalking(seconds) {
    refetchAfresh.mockClear();
    for (let second = 0; second < seconds; second++) {
      hear({ conversationId: COMMUNITY_ID });
      await jest.advanceTimersByTimeAsync(1000);
    }
    return refetchAfresh.mock.calls.length;
  }

  expect(await refetchesWhileTalking(10)).toBe(1);
  const leaveTab = followGroupClosely();
  expect(await refetchesWhileTalking(10)).toBe(3);
  leaveTab();
});

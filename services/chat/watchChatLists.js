import { COMMUNITY_ID } from '../../rules/chat';
import { keepLoaded } from '../pagedQuery';
import { SocketService } from '../SocketService';
import { conversationsQuery, requestsQuery } from './chatLists';
import { refetchAfresh, refreshContacts, signedInMemberId } from './contacts';
import { createLanes } from './engine/lanes.js';

const CONTACT_EVENTS = [
  'open',
  'chat.resync',
  'conversation.update',
  'request.new',
  'request.update',
  'friends.update',
];
// Every member hears each message in the Community group, and must not refetch for each.
const REST_MS = { personal: 300, group: 4000 };

async function refetchAndRest(pace) {
  await refetchAfresh('conversations');
  await new Promise((resolve) => setTimeout(resolve, REST_MS[pace]));
}

/** Keeps the lists of the Chats tab and its badge current. Counts come from the server, so devices agree. */
export function watchChatLists() {
  const lanes = createLanes();
  const refetch = (pace) => lanes.run(pace, refetchAndRest);
  const onMessage = ({ conversationId }) => refetch(conversationId === COMMUNITY_ID ? 'group' : 'personal');

  const stops = [
    // What the badge counts can be read with no signal, even if the tab was never opened.
    ...[conversationsQuery, requestsQuery('in')].map(keepLoaded),
    ...CONTACT_EVENTS.map((event) => SocketService.on(event, refreshContacts)),
    SocketService.on('message.new', onMessage),
    SocketService.on('message.update', onMessage),
    SocketService.on('receipt', ({ memberId }) => memberId === signedInMemberId() && refetch('personal')),
  ];
  return () => stops.forEach((stop) => stop());
}

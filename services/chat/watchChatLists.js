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
// Every member hears each message in the Community group, and must not refetch for each: least of all from another tab.
const REST_MS = { personal: 300, groupOnShow: 4000, group: 30_000 };

const lanes = createLanes();
const refetch = (pace) => lanes.run(pace, refetchAndRest);
let groupPace = 'group';

async function refetchAndRest(pace) {
  await refetchAfresh('conversations');
  await new Promise((resolve) => setTimeout(resolve, REST_MS[pace]));
}

/** For while the Chats tab is on show. Returns the function that ends it. */
export function followGroupClosely() {
  groupPace = 'groupOnShow';
  if (lanes.isBusy('group')) refetch(groupPace);
  return () => {
    groupPace = 'group';
  };
}

/** Keeps the lists of the Chats tab and its badge current. Counts come from the server, so devices agree. */
export function watchChatLists() {
  const onMessage = ({ conversationId }) => refetch(conversationId === COMMUNITY_ID ? groupPace : 'personal');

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

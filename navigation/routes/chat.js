import { ConversationScreen } from '../../views/chat/ConversationScreen';
import { FriendsScreen } from '../../views/chat/FriendsScreen';
import { ViewOnceScreen } from '../../views/chat/ViewOnceScreen';

export const chatRoutes = [
  { name: 'Conversation', getComponent: () => ConversationScreen, path: 'chats/:conversationId' },
  { name: 'Friends', getComponent: () => FriendsScreen, path: 'friends' },
  {
    name: 'ViewOnce',
    getComponent: () => ViewOnceScreen,
    options: { presentation: 'fullScreenModal', animation: 'none' },
  },
];

import { ConversationScreen } from '../../views/chat/ConversationScreen';
import { FriendsScreen } from '../../views/chat/FriendsScreen';
import { ViewOnceScreen } from '../../views/chat/ViewOnceScreen';

export const chatRoutes = [
  { name: 'Conversation', component: ConversationScreen, path: 'chats/:conversationId' },
  { name: 'Friends', component: FriendsScreen, path: 'friends' },
  { name: 'ViewOnce', component: ViewOnceScreen, options: { presentation: 'fullScreenModal', animation: 'none' } },
];

import { PushService } from '../PushService';
import { ChatService } from './ChatService';
import { watchChatLists } from './watchChatLists';

export function startChat() {
  PushService.register();
  const stops = [ChatService.start(), watchChatLists(), PushService.unregister];
  return () => stops.forEach((stop) => stop());
}

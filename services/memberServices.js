import { keepAreaFresh } from './nearbyArea';
import { startChat } from './chat/startChat';
import { PostOutbox } from './feed/PostOutbox';
import { watchHeldPosts } from './feed/watchHeldPosts';
import { watchOwnPlans } from './plans/ownPlans';
import { SocketService } from './SocketService';
import { watchModeration } from './watchModeration';
import { watchNotifications } from './watchNotifications';

/** What runs while the gate is open. Each starts when called and returns the function that stops it. */
export const memberServices = [
  watchNotifications,
  watchModeration,
  keepAreaFresh,
  startChat,
  PostOutbox.start,
  watchHeldPosts,
  watchOwnPlans,
  // The socket comes last, so that the others hear it open.
  SocketService.start,
];

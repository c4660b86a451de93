import { refresh } from './QueryService';
import { SocketService } from './SocketService';

/** A moderator's decision shows at once on the screens that it changes. */
export const watchModeration = () =>
  SocketService.on('notification.new', ({ subjectType }) => {
    if (subjectType === 'moderation') refresh('me', 'standing', 'verification');
  });

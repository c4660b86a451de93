import { notify } from '../notifications/notify.js';

/** A notification from the moderators, who stay unnamed. `screen` is where it leads. */
export const tell = (context, recipientIds, kind, subjectId, screen) =>
  notify(context, {
    recipientIds,
    kind: `moderation_${kind}`,
    subjectType: 'moderation',
    subjectId,
    detail: { screen },
  });

import { z } from 'zod';

import { pageOf, pageQuery } from '../../../rules/fields.js';
import { markReadBody, notificationChoices, notificationChoicesPatch } from '../../../rules/notifications.js';
import { changeChoices, readChoices } from './choices.js';
import { countUnread, entrySchema, listEntries, markRead } from './entries.js';

const unread = { 200: z.object({ count: z.number() }) };
const choices = { 200: notificationChoices };

export function routes(app, context) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'Your notifications, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(entrySchema) },
      },
    },
    ({ viewer, query }) => listEntries(context, viewer, query),
  );

  app.get(
    '/notifications/unread',
    { schema: { summary: 'How many notifications are unread, up to 100', response: unread } },
    ({ viewer }) => countUnread(context, viewer),
  );

  app.post(
    '/notifications/read',
    { schema: { summary: 'Mark notifications as read', body: markReadBody, response: unread } },
    async ({ viewer, body }) => {
      await markRead(context, viewer, body);
      return countUnread(context, viewer);
    },
  );

  app.get(
    '/me/notification-choices',
    { schema: { summary: 'What you are notified of', response: choices } },
    ({ viewer }) => readChoices(context, viewer.id),
  );

  app.patch(
    '/me/notification-choices',
    { schema: { summary: 'Choose what you are notified of', body: notificationChoicesPatch, response: choices } },
    ({ viewer, body }) => changeChoices(context, viewer.id, body),
  );
}

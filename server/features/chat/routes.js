import { z } from 'zod';

import { changesQuery, conversationId, messagesQuery, muteBody, reactionBody } from '../../../rules/chat.js';
import { idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import { sendMedia } from '../media/send.js';
import { countUnread, listConversations, readConversation, setMuted } from './conversations.js';
import { endConversation } from './direct.js';
import { deleteMessage, react, removeReaction } from './edits.js';
import { listChanges, listMessages } from './history.js';
import { storedId } from './ids.js';
import { changesSchema, conversationSchema, messagePageSchema, messageSchema, unreadSchema } from './schemas.js';
import { openViewOnce } from './viewOnce.js';

const params = z.object({ id: conversationId });
const describe = (summary, answer, input) => ({ schema: { summary, ...input, response: { 200: answer } } });

export function conversationRoutes(app, context) {
  app.get(
    '/conversations',
    describe('Your conversations', pageOf(conversationSchema), { querystring: pageQuery }),
    ({ viewer, query }) => listConversations(context, viewer, query),
  );

  app.get('/conversations/unread', describe('Unread messages and waiting requests', unreadSchema), ({ viewer }) =>
    countUnread(context, viewer),
  );

  app.get('/conversations/:id', describe('A conversation', conversationSchema, { params }), ({ viewer, params }) =>
    readConversation(context, viewer, storedId(params.id)),
  );

  app.patch(
    '/conversations/:id',
    describe('Mute or unmute a conversation', conversationSchema, { params, body: muteBody }),
    ({ viewer, params, body }) => setMuted(context, viewer, storedId(params.id), body.muted),
  );

  app.post(
    '/conversations/:id/end',
    describe('End a direct conversation', conversationSchema, { params }),
    ({ viewer, params }) => endConversation(context, viewer, storedId(params.id)),
  );

  app.get(
    '/conversations/:id/messages',
    describe('Messages, oldest first', messagePageSchema, { params, querystring: messagesQuery }),
    ({ viewer, params, query }) => listMessages(context, viewer, storedId(params.id), query),
  );

  app.get(
    '/conversations/:id/changes',
    describe('Messages sent or changed since a version', changesSchema, { params, querystring: changesQuery }),
    ({ viewer, params, query }) => listChanges(context, viewer, storedId(params.id), query),
  );
}

export function messageRoutes(app, context) {
  const params = idParams;

  app.delete(
    '/messages/:id',
    describe('Delete your message for everyone', messageSchema, { params }),
    ({ viewer, params }) => deleteMessage(context, viewer, params.id),
  );

  app.put(
    '/messages/:id/reaction',
    describe('React to a message', messageSchema, { params, body: reactionBody }),
    ({ viewer, params, body }) => react(context, viewer, params.id, body.kind),
  );

  app.delete(
    '/messages/:id/reaction',
    describe('Take back your reaction', messageSchema, { params }),
    ({ viewer, params }) => removeReaction(context, viewer, params.id),
  );

  app.get(
    '/messages/:id/view-once',
    { schema: { summary: 'Open view-once media, which uses it up', params } },
    async (request, reply) => {
      const media = await openViewOnce(context, request.viewer, request.params.id, request);
      return sendMedia(context, request, reply, media);
    },
  );
}

import { readFrame, sendFrame, typingFrame } from '../../../rules/chat.js';
import { sql } from '../../platform/database/index.js';
import { purgeDeletedText } from './edits.js';
import { deliverAnnouncements } from './fanOut.js';
import { on } from './hooks.js';
import { publicId } from './ids.js';
import { showsMedia } from './media.js';
import { conversationRoutes, messageRoutes } from './routes.js';
import { rejectMessage, sendMessage } from './send.js';
import { markRead, signalTyping } from './signals.js';
import { subjects } from './subjects.js';
import { onDownload, refuseMedia } from './viewOnce.js';

function routes(app, context) {
  deliverAnnouncements(context);
  conversationRoutes(app, context);
  messageRoutes(app, context);
}

const typingEvent = (typing) => ({
  schema: typingFrame,
  handle: (context, viewer, frame) => signalTyping(context, viewer, frame, typing),
});

const socketEvents = {
  'message.send': { schema: sendFrame, handle: sendMessage, refuse: rejectMessage },
  'message.read': { schema: readFrame, handle: markRead },
  'typing.start': typingEvent(true),
  'typing.stop': typingEvent(false),
};

/** What the member wrote. What others wrote to them is those members' data. */
async function exportData({ db }, memberId) {
  const messages = await db.rows(sql`
    select id, conversation_id, text, media_id, gif_id, plan_id, reply_to_id, created_at
    from messages where sender_id = ${memberId} and deleted_at is null order by created_at, seq`);
  return {
    messages: messages.map((message) => ({ ...message, conversationId: publicId(message.conversationId) })),
    messageReactions: await db.rows(sql`select message_id, kind from message_reactions where member_id = ${memberId}`),
  };
}

export const chat = {
  routes,
  socketEvents,
  subjects,
  showsMedia,
  onDownload,
  refuseMedia,
  exportData,
  on,
  sweeps: [purgeDeletedText],
};

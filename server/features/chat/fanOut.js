import { empty, sql } from '../../platform/database/index.js';
import { perServer } from '../../platform/live.js';
import { connectionsOf } from '../socket/connections.js';
import { COMMUNITY, publicId } from './ids.js';
import { joinOrigin, joinSeat, seesConversation, seesMember, seesMessage } from './sight.js';
import { personalPart, sharedColumns, toMessage } from './view.js';

// Events that not everyone gets, or gets alike. Each process works them out for the sockets that it holds.

/** Everyone is in the Community group, so there only the connected members are asked about. */
function joinAudience(context, conversationId) {
  const memberIds =
    conversationId === COMMUNITY
      ? sql`select unnest(${`{${connectionsOf(context).memberIds()}}`}::uuid[])`
      : sql`select member_id from participants where conversation_id = ${conversationId}`;
  return sql`cross join (${memberIds}) listener (id) join members viewer on viewer.id = listener.id ${joinSeat}`;
}

const seesActor = (actorId) =>
  sql`exists (select from members actor where actor.id = ${actorId} and ${seesMember('actor')})`;

/** One query, whatever the audience: viewers to whom the message looks the same share a row and a frame. */
async function messageFrames(context, { event, conversationId, messageId, actorId }) {
  const now = context.clock.now();
  const rows = await context.db.rows(sql`
    select ${sharedColumns(now)}, audience.personal::json, audience.member_ids
    from messages message ${joinOrigin} cross join lateral (
      select (${personalPart(now)})::text as personal, string_agg(viewer.id::text, ',') as member_ids
      from (select) once ${joinAudience(context, conversationId)}
      where ${seesConversation} and ${seesMessage()} ${actorId ? sql`and ${seesActor(actorId)}` : empty}
      group by 1) audience
    where message.id = ${messageId}`);
  return rows.map((row) => ({ memberIds: row.memberIds.split(','), event, data: toMessage(row) }));
}

async function typingFrames(context, { conversationId, actorId, displayName, typing }) {
  const memberIds = await context.db.column(sql`
    select viewer.id from conversations conversation ${joinAudience(context, conversationId)}
    where conversation.id = ${conversationId} and viewer.id <> ${actorId} and ${seesConversation} and ${seesActor(actorId)}`);
  const data = { conversationId: publicId(conversationId), memberId: actorId, displayName, typing };
  return [{ memberIds, event: 'typing', data }];
}

// The last delivery under way in each conversation. They take turns, so that events keep their order.
const deliveriesOf = perServer(() => new Map());

export function deliverAnnouncements(context) {
  const connections = connectionsOf(context);
  const deliveries = deliveriesOf(context);

  async function deliver(announcement) {
    try {
      const frames = await (announcement.event === 'typing' ? typingFrames : messageFrames)(context, announcement);
      for (const { memberIds, ...frame } of frames) connections.fanOut({ memberIds, frame: JSON.stringify(frame) });
    } catch (error) {
      context.log.error({ err: error }, 'could not deliver a chat event');
      connections.askToCatchUp();
    }
  }

  context.bus.on('chat', (announcement) => {
    const { conversationId } = announcement;
    const delivery = Promise.resolve(deliveries.get(conversationId)).then(async () => {
      await deliver(announcement);
      if (deliveries.get(conversationId) === delivery) deliveries.delete(conversationId);
    });
    deliveries.set(conversationId, delivery);
  });
}

/** With an `actorId`, only those who can see that member are told. */
export const announce = ({ live }, announcement) => live.announce('chat', announcement);

/** Settles once this process has delivered what was announced in a conversation. Not for use in a transaction. */
export const delivered = (context, conversationId) => deliveriesOf(context).get(conversationId);

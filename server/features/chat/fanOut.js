import { empty, sql } from '../../platform/database/index.js';
import { perServer } from '../../platform/live.js';
import { connectionsOf } from '../socket/connections.js';
import { COMMUNITY, publicId } from './ids.js';
import { joinOrigin, joinSeat, seesConversation, seesMember, seesMessage } from './sight.js';
import { personalPart, sharedColumns, toMessage } from './view.js';

// Events that not everyone gets, or gets alike. Each process works them out for the sockets that it holds.

const MOST_PARTS = 4;
const FEWEST_IN_PART = 100;

/**
 * Everyone in `conversation`, as `viewer` with their `seat`: the `from` and `where` of each part of the audience.
 * All members are in the Community group and none is its host, so there it is simply those who are connected.
 * A crowd comes in parts, so that the first can be written to while the database is still checking the rest.
 */
function audienceParts(connections, conversationId) {
  if (conversationId !== COMMUNITY) return [sql`from members viewer ${joinSeat} where ${seesConversation}`];
  const memberIds = connections.memberIds();
  const size = Math.max(FEWEST_IN_PART, Math.ceil(memberIds.length / MOST_PARTS));
  return Array.from({ length: Math.ceil(memberIds.length / size) }, (_, part) => {
    // In a subquery, so that PostgreSQL does not plan again for each length of the list.
    const connected = sql`(select ${`{${memberIds.slice(part * size, (part + 1) * size)}}`}::uuid[])`;
    return sql`from members viewer, (select false as host) seat where viewer.id = any (${connected}::uuid[])`;
  });
}

const seesActor = (actorId) =>
  sql`exists (select from members actor where actor.id = ${actorId} and ${seesMember('actor')})`;

/** Viewers to whom the message looks the same share a row and a frame. */
async function messageFrames(context, fromAudience, { event, messageId, actorId, alikeForAll }) {
  const now = context.clock.now();
  const rows = await context.db.rows(sql`
    select ${sharedColumns(now)}, audience.personal::json, audience.member_ids
    from messages message ${joinOrigin} cross join lateral (
      select (${alikeForAll ? sql`null` : personalPart(now)})::text as personal, string_agg(viewer.id::text, ',') as member_ids
      ${fromAudience} and ${seesMessage()} ${actorId ? sql`and ${seesActor(actorId)}` : empty}
      group by 1) audience
    where message.id = ${messageId}`);
  return rows.map((row) => ({ memberIds: row.memberIds.split(','), event, data: toMessage(row) }));
}

async function typingFrames(context, fromAudience, { conversationId, actorId, displayName, typing }) {
  const memberIds = await context.db.column(sql`
    select audience.id from conversations conversation, lateral (
      select viewer.id ${fromAudience} and viewer.id <> ${actorId} and ${seesActor(actorId)}) audience
    where conversation.id = ${conversationId}`);
  const data = { conversationId: publicId(conversationId), memberId: actorId, displayName, typing };
  return [{ memberIds, event: 'typing', data }];
}

// The last delivery under way in each conversation. They take turns, so that events keep their order.
const deliveriesOf = perServer(() => new Map());

export function deliverAnnouncements(context) {
  const connections = connectionsOf(context);
  const deliveries = deliveriesOf(context);

  async function deliverTo(fromAudience, announcement) {
    const framesOf = announcement.event === 'typing' ? typingFrames : messageFrames;
    for (const { memberIds, ...frame } of await framesOf(context, fromAudience, announcement)) {
      connections.fanOut({ memberIds, frame: JSON.stringify(frame) });
    }
  }

  async function deliver(announcement) {
    try {
      const parts = audienceParts(connections, announcement.conversationId);
      await Promise.all(parts.map((fromAudience) => deliverTo(fromAudience, announcement)));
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

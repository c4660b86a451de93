import { sql } from '../../platform/database/index.js';
import { resyncConversations } from './resync.js';

// A plan's conversation, which has the plan's id. Call these in the transaction that changes the plan.

export async function createGroup({ db, clock }, { id, title }) {
  await db.rows(sql`
    insert into conversations (id, kind, title, open, ever_opened, active_at)
    values (${id}, 'plan', ${title}, true, true, ${clock.now()})`);
}

export async function renameGroup({ db, live }, id, title) {
  const memberIds = await db.column(sql`
    with renamed as (update conversations set title = ${title} where id = ${id} and title <> ${title} returning id)
    select member_id from participants join renamed on renamed.id = conversation_id where left_at is null`);
  live.send(memberIds, 'conversation.update', { conversationId: id });
}

const anyoneHides = ({ db }, id) =>
  db.row(sql`
    select from participants join members on members.id = member_id
    where conversation_id = ${id} and (hidden_from <> '{}' or profile_withheld) limit 1`);

/** Makes `members`, as `[{memberId, host}]`, the whole group. A newcomer can read its history, none of it unread. */
export async function setGroupMembers(context, id, members) {
  const { db, clock, live } = context;
  const memberIds = members.map((member) => member.memberId);
  const hosts = members.map((member) => Boolean(member.host));
  const { version } = await db.row(sql`select version from conversations where id = ${id} for no key update`);
  const changedIds = await db.column(sql`
    with gone as (
      update participants set left_at = ${clock.now()}
      where conversation_id = ${id} and left_at is null and member_id <> all (${memberIds}::uuid[])
      returning member_id
    ), come as (
      insert into participants as seat (conversation_id, member_id, host, read_seq)
      select ${id}, member_id, host, ${version} from unnest(${memberIds}::uuid[], ${hosts}::boolean[]) given (member_id, host)
      on conflict (conversation_id, member_id) do update set host = excluded.host, left_at = null
      where seat.host <> excluded.host or seat.left_at is not null
      returning member_id
    )
    select member_id from gone union all select member_id from come`);
  live.send(changedIds, 'conversation.update', { conversationId: id });

  // Hide rules give way between hosts and attendees, so a change of seat can hide or reveal messages.
  if (changedIds.length > 0 && version > 0 && (await anyoneHides(context, id)))
    await resyncConversations(context, [id]);
}

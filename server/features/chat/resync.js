import { sql } from '../../platform/database/index.js';

/** Tells members' devices, now or when they next catch up, that the messages they hold may be the wrong ones. */
export async function resyncMembers({ db, live }, memberIds) {
  await db.rows(sql`
    update members set chat_epoch = chat_epoch + 1
    where id in (select id from members where id = any (${memberIds}::uuid[]) order by id for no key update)`);
  live.send(memberIds, 'chat.resync', {});
}

/** The same for everyone in the conversations. */
export async function resyncConversations({ db, live }, conversationIds) {
  const kinds = await db.column(sql`
    update conversations set epoch = epoch + 1
    where id in (select id from conversations where id = any (${conversationIds}::uuid[]) order by id for no key update)
    returning kind`);
  if (kinds.includes('group')) return live.broadcast('chat.resync', {}, { exceptIds: [] });
  const memberIds = await db.column(sql`
    select distinct member_id from participants
    where conversation_id = any (${conversationIds}::uuid[]) and left_at is null`);
  live.send(memberIds, 'chat.resync', {});
}

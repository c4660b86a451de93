import { z } from 'zod';

import { raise } from '../../platform/context.js';
import { empty, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { canSee, joinViewer } from '../members/visibility.js';
import { openChatWith } from './relation.js';

export const friendSchema = memberSchema.extend({
  friendsSince: z.iso.datetime(),
  conversationId: z.string().nullable(),
});

export async function listFriends({ db, clock }, viewer, { cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    select ${memberCard('friend', clock.now())} as member, friendship.created_at as friends_since,
      ${openChatWith('friend')} as conversation_id
    from friendships friendship ${joinViewer(viewer.id)} join members friend on friend.id = friendship.friend_id
    where friendship.member_id = ${viewer.id} and ${canSee('friend')}
      ${after ? sql`and (friendship.created_at, friendship.friend_id) < (${after[0]}, ${after[1]})` : empty}
    order by friendship.created_at desc, friendship.friend_id desc limit ${limit + 1}`);
  const friends = rows.map(({ member, ...friendship }) => ({ ...member, ...friendship }));
  return toPage(friends, limit, (friend) => [friend.friendsSince, friend.id]);
}

export function endFriendship(context, oneId, otherId) {
  return context.transaction(async (context) => {
    const memberIds = await context.db.column(sql`
      delete from friendships where (member_id, friend_id) in ((${oneId}, ${otherId}), (${otherId}, ${oneId}))
      returning member_id`);
    if (memberIds.length > 0) await raise(context, 'unfriended', { memberIds });
    context.live.send(memberIds, 'friends.update', {});
  });
}

import { z } from 'zod';

import { id } from '../../../rules/fields.js';
import { empty, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard } from '../members/card.js';
import { canSee, joinViewer, notReported } from '../members/visibility.js';
import { planCounts } from '../plans/card.js';
import { relationSchema, relationTo } from '../requests/relation.js';
import { personCard, personSchema } from './listing.js';
import { mutualFriendCount, mutualFriendsOf } from './mutualFriends.js';

export const profileSchema = personSchema.extend({
  mutualFriendCount: z.number(),
  planCounts: z.object({ hosted: z.number(), attended: z.number() }),
  relation: relationSchema,
  reported: z.boolean().describe('Whether you have reported this member'),
});

const fromVisibleMember = (viewer, memberId) => sql`
  from members member ${joinViewer(viewer.id)} where member.id = ${memberId} and ${canSee('member')}`;

/** A reported member leaves the lists, but their profile still opens, so that Block stays within reach. */
export async function readProfile({ db, clock }, viewer, memberId) {
  const now = clock.now();
  const { person, ...rest } = found(
    await db.row(sql`
      select ${personCard(now)} as person, ${mutualFriendCount('member')} as mutual_friend_count,
        ${planCounts('member', now)} as plan_counts, ${relationTo('member')} as relation,
        not ${notReported('member.id')} as reported
      ${fromVisibleMember(viewer, memberId)}`),
  );
  return { ...person, ...rest };
}

export async function listMutualFriends({ db, clock }, viewer, memberId, { cursor, limit }) {
  const after = readCursor(cursor, id);
  const { friends } = found(
    await db.row(sql`
      select array(
        select ${memberCard('mutual', clock.now())} ${mutualFriendsOf('member')}
          ${after ? sql`and theirs.friend_id > ${after}` : empty}
        order by theirs.friend_id limit ${limit + 1}) as friends
      ${fromVisibleMember(viewer, memberId)}`),
  );
  return toPage(friends, limit, (friend) => friend.id);
}

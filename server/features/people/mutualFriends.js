import { raw, sql } from '../../platform/database/index.js';
import { canSee } from '../members/visibility.js';

/** The `from` and `where` of the friends, named `mutual`, whom `viewer` shares with a member and may see. */
export const mutualFriendsOf = (member) => sql`
  from friendships theirs
  join friendships mine on mine.member_id = viewer.id and mine.friend_id = theirs.friend_id
  join members mutual on mutual.id = theirs.friend_id
  where theirs.member_id = ${raw(member)}.id and theirs.member_id <> viewer.id and ${canSee('mutual')}`;

export const mutualFriendCount = (member) => sql`(select count(*) ${mutualFriendsOf(member)})`;

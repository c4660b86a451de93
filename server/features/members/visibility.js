import { GRACE_MS } from '../../../rules/membership.js';
import { raw, sql } from '../../platform/database/index.js';

// SQL conditions over rows of `members`, which are named by their alias in the query.

/** Brings in the asking member as `viewer`, the alias that these conditions expect. */
export const joinViewer = (viewerId) => sql`join members viewer on viewer.id = ${viewerId}`;

/** Each of the two lists the other. The shorter list is read, as a long one is stored outside its row. */
export const blockBetween = (one, other) =>
  raw(`(case when pg_column_size(${one}.blocked_with) < pg_column_size(${other}.blocked_with)
    then ${other}.id = any (${one}.blocked_with) else ${one}.id = any (${other}.blocked_with) end is true)`);

export const hidesFrom = (member, viewer) => raw(`(${viewer}.account_type = any (${member}.hidden_from))`);

/**
 * Who may see whom. Every list, count, lookup, notification, socket event and download goes through this.
 * `agreed` is a condition under which hide rules give way, such as an accepted chat; a block never does.
 */
export function canSee(member, { viewer = 'viewer', agreed = sql`false` } = {}) {
  const [seen, seer] = [raw(member), raw(viewer)];
  return sql`(${seen}.id = ${seer}.id or (
    ${seen}.status in ('active', 'pending_photo') and ${seen}.joined_at is not null
    and (not (${hidesFrom(member, viewer)} or ${seen}.profile_withheld) or ${agreed})
    and not ${blockBetween(member, viewer)}))`;
}

export const isPaidUp = (member, now) =>
  sql`((${raw(member)}.plan = 'lifetime' or ${raw(member)}.period_end > ${new Date(now - GRACE_MS)}) is true)`;

/** The SQL form of an open gate. Only such members are listed in People and search. */
export const isTakingPart = (member, now) =>
  sql`(${raw(member)}.status = 'active' and (${raw(member)}.role = 'moderator' or ${isPaidUp(member, now)}))`;

// `offset 0` keeps each of these an index lookup. Without it the planner may hash a whole table, for a page of 20.
export const areFriends = (one, other) =>
  raw(`exists (select from friendships where member_id = ${one}.id and friend_id = ${other}.id offset 0)`);

/** What a member has reported is hidden from them. `targetId` is a column, such as `post.id`. */
export const notReported = (targetId, { viewer = 'viewer' } = {}) =>
  raw(`not exists (select from reports where reporter_id = ${viewer}.id and target_id = ${targetId} offset 0)`);

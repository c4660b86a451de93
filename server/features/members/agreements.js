import { raw, sql } from '../../platform/database/index.js';
import { openChatWith } from '../requests/relation.js';

/** Whether `viewer` meets a member somewhere that hide rules give way: an accepted chat, or a plan that one hosts. */
export const haveAgreed = (member) => sql`(${openChatWith(member)} is not null or exists (
  select from participants own_seat
  join participants their_seat on their_seat.conversation_id = own_seat.conversation_id
  where own_seat.member_id = viewer.id and their_seat.member_id = ${raw(member)}.id
    and own_seat.left_at is null and their_seat.left_at is null and (own_seat.host or their_seat.host)))`;

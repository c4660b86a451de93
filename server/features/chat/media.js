import { sql } from '../../platform/database/index.js';
import { fromVisibleMessage, hasDeparted, isIntact, joinSeat, seesConversation, seesMember } from './sight.js';
import { isUnexpired } from './view.js';

const isInMessage = (now) => sql`(
  media.subject_type in ('message', 'view_once') and media.moderation <> 'removed' and exists (
    select ${fromVisibleMessage(sql`media.subject_id`)} and ${isIntact('message')} and not ${hasDeparted('sender')}
      and (not message.view_once or ${isUnexpired(now)})))`;

// Where hide rules give way, so does the rule for the face beside the messages.
const isFaceInChat = sql`(
  media.subject_type = 'profile_photo' and exists (
    select from members pictured
    join participants shared on shared.member_id = pictured.id and shared.left_at is null
    join conversations conversation on conversation.id = shared.conversation_id ${joinSeat}
    where pictured.id = media.subject_id and pictured.approved_photo_id = media.id and pictured.status <> 'deleted'
      and ${seesConversation} and ${seesMember('pictured')}))`;

export const showsMedia = (now) => sql`${isInMessage(now)} or ${isFaceInChat}`;

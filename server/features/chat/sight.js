import { raw, sql } from '../../platform/database/index.js';
import { canSee, notReported } from '../members/visibility.js';
import { isWaiting } from '../requests/relation.js';

// Who may see what in chat, as SQL over these aliases: `viewer`, their `seat` (a row of `participants`) in a
// `conversation`, the `peer` of a direct chat, and a `message` with its `sender`.

/** Brings in `seat` and `peer`, given `conversation` and `viewer`. */
export const joinSeat = sql`
  join participants seat on seat.conversation_id = conversation.id and seat.member_id = viewer.id
  left join members peer on peer.id = seat.peer_id`;

/** Brings in `conversation` and `sender`, given `message`. */
export const joinOrigin = sql`
  join conversations conversation on conversation.id = message.conversation_id
  left join members sender on sender.id = message.sender_id`;

export const hasDeparted = (member) => raw(`(${member}.id is null or ${member}.status = 'deleted')`);

export const seesConversation = sql`(
  seat.left_at is null
  and (${hasDeparted('peer')} or ${canSee('peer', { agreed: sql`conversation.open` })})
  and (conversation.ever_opened or exists (
    select from requests request where request.conversation_id = conversation.id and ${isWaiting})))`;

/** Within a conversation that the viewer sees. In a plan's, hide rules give way between hosts and attendees. */
export function seesMember(member) {
  const agreed = sql`(conversation.kind = 'plan' and exists (
    select from participants theirs
    where theirs.conversation_id = conversation.id and theirs.member_id = ${raw(member)}.id
      and theirs.left_at is null and (theirs.host or seat.host)))`;
  return sql`(conversation.kind = 'direct' or ${canSee(member, { agreed })})`;
}

/** Within a conversation that the viewer sees. A deleted message is still seen, as the mark that it leaves. */
export function seesMessage(messageAlias = 'message', senderAlias = 'sender') {
  const message = raw(messageAlias);
  return sql`(
    case when conversation.kind <> 'direct' and ${hasDeparted(senderAlias)}
      then not ${message}.hidden_from && array[viewer.id::text, viewer.account_type]
      else ${seesMember(senderAlias)} end
    and (${message}.request_id is null or exists (
      select from requests request where request.id = ${message}.request_id and ${isWaiting}))
    and ${notReported(`${messageAlias}.id`)})`;
}

export const isIntact = (message) => raw(`(${message}.deleted_at is null and not ${message}.withheld)`);

/** The `from` and `where` of a query for the one message with this id, if `viewer` can see it. */
export const fromVisibleMessage = (messageId) => sql`
  from messages message ${joinOrigin} ${joinSeat}
  where message.id = ${messageId} and ${seesConversation} and ${seesMessage()}`;

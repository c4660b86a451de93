import { VIEW_ONCE_HOURS } from '../../../rules/chat.js';
import { sql } from '../../platform/database/index.js';
import { gifCard } from '../gifs/card.js';
import { mediaCard } from '../media/attachments.js';
import { memberCard } from '../members/card.js';
import { sharedPlanCard } from '../plans/card.js';
import { publicId } from './ids.js';
import { hasDeparted, isIntact, seesMember, seesMessage } from './sight.js';

// A message is read in two parts: what is the same for everyone who sees it, and what depends on the viewer.

export const VIEW_ONCE_MS = VIEW_ONCE_HOURS * 3_600_000;

export const isUnexpired = (now) =>
  sql`(message.created_at > ${new Date(now - VIEW_ONCE_MS)} and not ${hasDeparted('sender')})`;

export const sharedColumns = (now) => sql`
  message.id, message.conversation_id, message.client_id, message.seq, message.version, message.created_at,
  message.text, message.nudity, message.plan_id, not ${isIntact('message')} as deleted,
  case when not ${hasDeparted('sender')} then ${memberCard('sender', now)} end as sender,
  case when message.view_once then message.media_kind end as view_once_kind, not ${isUnexpired(now)} as expired,
  case when not message.view_once and not ${hasDeparted('sender')} then (
    select ${mediaCard('attached')} from media attached
    where attached.id = message.media_id and attached.moderation <> 'removed') end as media,
  ${gifCard(sql`message.gif_id`)} as gif`;

const quote = sql`coalesce(
  (select json_build_object(
      'id', quoted.id, 'text', quoted.text,
      'senderId', case when not ${hasDeparted('quoted_sender')} then quoted_sender.id end,
      'senderName', case when not ${hasDeparted('quoted_sender')} then quoted_sender.display_name end,
      'kind', case when quoted.view_once then 'view_once' when quoted.gif_id is not null then 'gif'
        when quoted.plan_id is not null then 'plan' else coalesce(quoted.media_kind, 'text') end)
    from messages quoted left join members quoted_sender on quoted_sender.id = quoted.sender_id
    where quoted.id = message.reply_to_id and ${isIntact('quoted')} and ${seesMessage('quoted', 'quoted_sender')}),
  json_build_object('id', message.reply_to_id, 'text', '', 'senderId', null, 'senderName', null, 'kind', 'unavailable'))`;

const reactions = sql`(
  select json_agg(tally order by tally.count desc, tally.kind) from (
    select reaction.kind, count(*) from message_reactions reaction join members reactor on reactor.id = reaction.member_id
    where reaction.message_id = message.id and ${seesMember('reactor')} group by reaction.kind) tally)`;

/** A JSON column, which is null for a message that looks the same to everyone. Reacting raises the version. */
export const personalPart = (now) => sql`
  case when message.version > message.seq or message.view_once or coalesce(message.reply_to_id, message.plan_id) is not null
  then json_build_object(
    'replyTo', case when message.reply_to_id is not null then ${quote} end,
    'plan', case when message.plan_id is not null then ${sharedPlanCard(sql`message.plan_id`, now)} end,
    'reactions', ${reactions},
    'myReaction', (select kind from message_reactions where message_id = message.id and member_id = viewer.id),
    'opened', exists (select from view_once_openings where message_id = message.id and member_id = viewer.id)) end`;

export const messageColumns = (now) => sql`${sharedColumns(now)}, ${personalPart(now)} as personal`;

function viewOnceOf({ viewOnceKind, expired, personal }) {
  if (!viewOnceKind) return null;
  if (personal?.opened) return { kind: viewOnceKind, state: 'opened' };
  return { kind: viewOnceKind, state: expired ? 'expired' : 'ready' };
}

/** A row of `messageColumns` as clients get it. A photo whose file has gone leaves the same mark as a deletion. */
export function toMessage(row) {
  const deleted = Boolean(row.deleted) || !(row.text || row.media || row.gif || row.planId || row.viewOnceKind);
  const content = deleted ? {} : row;
  return {
    id: row.id,
    conversationId: publicId(row.conversationId),
    clientId: row.clientId,
    seq: row.seq,
    version: row.version,
    senderId: row.sender?.id ?? null,
    sender: row.sender,
    text: content.text ?? '',
    media: content.media ?? null,
    nudity: content.nudity ?? false,
    gif: content.gif ?? null,
    planId: content.planId ?? null,
    plan: content.personal?.plan ?? null,
    viewOnce: viewOnceOf(content),
    replyTo: content.personal?.replyTo ?? null,
    reactions: content.personal?.reactions ?? [],
    myReaction: content.personal?.myReaction ?? null,
    deleted,
    createdAt: row.createdAt,
  };
}

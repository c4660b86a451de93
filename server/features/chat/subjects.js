import { addDays } from 'date-fns/addDays';

import { sql } from '../../platform/database/index.js';
import { joinViewer } from '../members/visibility.js';
import { KEPT_DAYS, withholdMessage } from './edits.js';
import { fromVisibleMessage, isIntact, joinOrigin, joinSeat, seesConversation, seesMessage } from './sight.js';

const SURROUNDING_EACH_WAY = 5;

// Whether `message` ever arrived for `viewer`, whatever has happened since.
const reachedViewer = sql`(
  message.created_at < coalesce(seat.left_at, 'infinity')
  and not exists (
    select from blocks where created_at < message.created_at
      and (blocker_id, blocked_id) in ((viewer.id, message.sender_id), (message.sender_id, viewer.id))))`;

/** In a group, only what the reporter and the author wrote is taken along. */
function readSurrounding({ db }, reporter, { conversationId, authorId, seq, id, leftAt }) {
  const theirMessages = sql`
    select * from messages where conversation_id = ${conversationId} and sender_id in (${reporter.id}, ${authorId})
      and created_at < coalesce(${leftAt}::timestamptz, 'infinity')`;
  return db.rows(sql`
    select sender_id as author_id, text, created_at, id = ${id} as reported from (
      (${theirMessages} and seq <= ${seq} order by seq desc limit ${SURROUNDING_EACH_WAY + 1})
      union all (${theirMessages} and seq > ${seq} order by seq limit ${SURROUNDING_EACH_WAY})) nearby
    order by seq`);
}

async function evidence(context, reporter, id) {
  const { db, clock } = context;
  const message = await db.row(sql`
    select message.id, message.conversation_id, message.seq, message.sender_id as author_id, message.text, seat.left_at,
      message.view_once, array(select id from media where id = message.media_id) as media_ids,
      (select title from gifs where id = message.gif_id) as gif_title
    from messages message ${joinOrigin} ${joinViewer(reporter.id)} ${joinSeat}
    where message.id = ${id} and (
      (${seesConversation} and ${seesMessage()} and ${isIntact('message')})
      or (${reachedViewer} and coalesce(message.deleted_at, message.created_at) > ${addDays(clock.now(), -KEPT_DAYS)}))`);
  if (!message || (message.viewOnce && !message.text && message.mediaIds.length === 0)) return null;

  const { authorId, mediaIds, gifTitle } = message;
  const text = [message.text, gifTitle && `[GIF: ${gifTitle}]`].filter(Boolean).join('\n');
  return { authorId, text, mediaIds, surrounding: await readSurrounding(context, reporter, message) };
}

export const subjects = {
  message: {
    visible: (id) => sql`exists (select ${fromVisibleMessage(id)} and ${isIntact('message')})`,
    evidence,
    withhold: withholdMessage,
  },
  conversation: {
    visible: (id) => sql`exists (
      select from conversations conversation ${joinSeat} where conversation.id = ${id} and ${seesConversation})`,
  },
};

import { sql } from '../../platform/database/index.js';
import { found, notFound, Refusal } from '../../platform/errors.js';
import { findVisible, readMessage } from './history.js';
import { isIntact } from './sight.js';
import { lockConversation, raiseVersions } from './store.js';
import { isUnexpired } from './view.js';

const gone = () => new Refusal(410, 'gone', 'This could be viewed once, and is no longer available.');

/** A thumbnail would be a preview, and a HEAD would use up the view for nothing. */
const asksForWholeFile = (request) => request.method === 'GET' && request.query.size === undefined;

/** Uses up the viewer's one view, and returns the row of `media` to send. */
export async function openViewOnce(context, viewer, messageId, request) {
  const facts = sql`
    message.conversation_id, message.media_id, ${isUnexpired(context.clock.now())} as unexpired,
    message.view_once and ${isIntact('message')} as offered`;
  const { conversationId, mediaId, unexpired, offered } = found(await findVisible(context, viewer, messageId, facts));
  if (!offered || !asksForWholeFile(request)) throw notFound();
  if (!unexpired) throw gone();

  return context.transaction(async (context) => {
    const { db, live } = context;
    await lockConversation(context, conversationId);
    const media = await db.row(sql`
      with opened as (
        insert into view_once_openings (message_id, member_id) values (${messageId}, ${viewer.id})
        on conflict do nothing returning true)
      select media.* from media, opened where id = ${mediaId} and moderation <> 'removed'`);
    if (!media) throw gone();
    await raiseVersions(context, conversationId, [messageId]);
    live.send([viewer.id], 'message.update', await readMessage(context, viewer, messageId));
    return media;
  });
}

/** The same rule for `GET /media/:id`. A moderator may look again at what a report holds. */
export async function onDownload(context, viewer, media, request) {
  if (media.subjectType !== 'view_once') return;
  const isEvidence =
    viewer.role === 'moderator' &&
    (await context.db.row(sql`select holder_id from media_holds where media_id = ${media.id} limit 1`));
  if (!isEvidence) await openViewOnce(context, viewer, media.subjectId, request);
}

/** Once its day is over or its file erased, view-once media is gone rather than unknown. */
export async function refuseMedia(context, viewer, mediaId) {
  const message = await context.db.row(sql`
    select id from messages message where media_id = ${mediaId} and view_once and ${isIntact('message')}`);
  if (message && viewer.gate === 'open' && (await findVisible(context, viewer, message.id, sql`message.id`)))
    throw gone();
}

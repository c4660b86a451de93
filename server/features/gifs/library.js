import { z } from 'zod';

import { gifId } from '../../../rules/media.js';
import { sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { attachMedia } from '../media/attachments.js';
import { sendMedia } from '../media/send.js';
import { runInWorker } from '../media/workers.js';
import { audit } from '../moderation/audit.js';
import { gifCard } from './card.js';
import { CATALOGUE, GIF_SIDE } from './catalogue.js';

const PAINTER = new URL('./draw.js', import.meta.url);
const positionAndId = z.tuple([z.int32(), gifId]);

// Each is drawn when first asked for, so starting costs nothing.
const drawn = new Map();

export const listBuiltInGifs = ({ db }) =>
  db.rows(sql`
    insert into gifs (id, title, keywords, position, width, height)
    select *, ${GIF_SIDE}::integer, ${GIF_SIDE}::integer
    from json_to_recordset(${JSON.stringify(CATALOGUE)}) entry (id text, title text, keywords text, position integer)
    on conflict (id) do update set title = excluded.title, keywords = excluded.keywords, position = excluded.position`);

/** Every word typed must start a word of the title or the keywords. The latest additions come first. */
export async function searchGifs({ db }, { q, cursor, limit }) {
  const [position, id] = readCursor(cursor, positionAndId) ?? [null, null];
  const rows = await db.rows(sql`
    select position, id, ${gifCard('found.id')} as card from gifs found
    where not retired and (${position}::integer is null or (position, id) > (${position}, ${id}))
      and not exists (
        select from unnest(${q.match(/[\p{L}\p{N}]+/gu) ?? []}::text[]) word
        where strpos(fold_for_search(' ' || title || ' ' || keywords), ' ' || fold_for_search(word)) = 0)
    order by position, id limit ${limit + 1}`);
  const { items, next } = toPage(rows, limit, (row) => [row.position, row.id]);
  return { items: items.map(({ card }) => card), next };
}

function drawBuiltIn(entry) {
  if (!drawn.has(entry.id)) {
    const drawing = runInWorker(PAINTER, entry).then(Buffer.from);
    drawing.catch(() => drawn.delete(entry.id));
    drawn.set(entry.id, drawing);
  }
  return drawn.get(entry.id);
}

export async function sendGif(context, request, reply) {
  const { id } = request.params;
  const entry = CATALOGUE.find((entry) => entry.id === id);
  if (!entry) {
    const media = await context.db.row(
      sql`select media.* from gifs join media on media.id = media_id where gifs.id = ${id}`,
    );
    return sendMedia(context, request, reply, found(media));
  }
  const gif = await drawBuiltIn(entry);
  // These are the same for everyone and say nothing of anyone, so a device may keep them.
  return reply.type('image/webp').header('cache-control', 'private, max-age=604800').send(gif);
}

export function addGif(context, viewer, { mediaId, title, keywords }) {
  return context.transaction(async (context) => {
    const subject = { subjectType: 'gif', subjectId: mediaId };
    await attachMedia(context, {
      ownerId: viewer.id,
      mediaIds: [mediaId],
      ...subject,
      kind: 'photo',
      field: 'mediaId',
    });
    // It is the community's now, and outlives the moderator's account.
    await context.db.rows(sql`
      with given as (update media set owner_id = null, moderation = 'ok' where id = ${mediaId} returning *)
      insert into gifs (id, title, keywords, width, height, media_id, position)
      select id::text, ${title}, ${keywords}, width, height, id, (select min(position) - 1 from gifs) from given`);
    await audit(context, viewer.id, 'gif_added', { subjectId: mediaId, detail: { title } });
    return (await context.db.row(sql`select ${gifCard(sql`${mediaId}`)} as card`)).card;
  });
}

export function retireGif(context, viewer, id) {
  return context.transaction(async (context) => {
    const { title, mediaId } = found(
      await context.db.row(
        sql`update gifs set retired = true where id = ${id} and not retired returning title, media_id`,
      ),
    );
    await audit(context, viewer.id, 'gif_removed', { subjectId: mediaId, detail: { title } });
    return { ok: true };
  });
}

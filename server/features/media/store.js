import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';

import { sql } from '../../platform/database/index.js';
import { mediaCard } from './attachments.js';

/** Cleans and stores a file, given as `path` or `bytes`, as an unattached upload. Returns its card. */
export async function storeMedia({ db, files, clock }, { ownerId, path, bytes }) {
  const { data, info } = await sharp(path ?? bytes)
    .autoOrient()
    .webp()
    .toBuffer({ resolveWithObject: true });
  const id = randomUUID();
  await files.write(id, data);
  const { card } = await db.row(sql`
    insert into media (id, owner_id, kind, width, height, erase_after, created_at)
    values (${id}, ${ownerId}, 'photo', ${info.width}, ${info.height}, ${addDays(clock.now(), 2)}, ${clock.now()})
    returning ${mediaCard('media')} as card`);
  return card;
}

/** A second file with a life of its own, attached to a subject. Returns its card. */
export async function copyMedia({ db, files, clock }, mediaId, { ownerId, subjectType, subjectId }) {
  const id = randomUUID();
  await files.write(id, await files.read(mediaId));
  const { card } = await db.row(sql`
    insert into media (id, owner_id, kind, width, height, description, subject_type, subject_id, created_at)
    select ${id}, ${ownerId}, kind, width, height, description, ${subjectType}, ${subjectId}, ${clock.now()}
    from media where id = ${mediaId}
    returning ${mediaCard('media')} as card`);
  return card;
}

/** The largest stored size. */
export async function openOriginal({ files }, media) {
  return { stream: await files.read(media.id), extension: media.kind === 'video' ? 'mp4' : 'webp' };
}

import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import { sql } from '../../platform/database/index.js';
import { mediaCard } from './attachments.js';
import { openScratchFile, refuseUpload, takeIn } from './intake.js';
import { fileKey, FORMATS, keyOf } from './keys.js';
import { runInWorker } from './workers.js';

const CLEANER = new URL('./worker/index.js', import.meta.url);
const UNATTACHED_DAYS = 2;

async function save({ db, files, clock }, ownerId, { kind, sizes, bytes, ...facts }) {
  const id = randomUUID();
  await db.rows(sql`insert into loose_files (file_id, check_after) values (${id}, ${addHours(clock.now(), 1)})`);
  for (const [size, content] of Object.entries(sizes)) await files.write(fileKey(id, size), content);

  const { width, height, durationSec = null, placeholder = null } = facts;
  const now = clock.now();
  const { card } = await db.row(sql`
    insert into media (id, owner_id, kind, width, height, duration_sec, placeholder, bytes, erase_after, created_at)
    values (${id}, ${ownerId}, ${kind}, ${width}, ${height}, ${durationSec}, ${placeholder}, ${bytes},
      ${addDays(now, UNATTACHED_DAYS)}, ${now})
    returning ${mediaCard('media')} as card`);
  return card;
}

/**
 * Cleans a file, given as `chunks`, `bytes` or a `path`, and stores it as an unattached upload. Returns its card.
 * `admitKind(kind)` may throw, to refuse a photo or a clip before the rest of it is read.
 */
export async function storeMedia(context, { ownerId, chunks, bytes, path, admitKind }) {
  const source = await openScratchFile(context.config);
  let target;
  try {
    const { kind, mimeType } = await takeIn(chunks ?? (bytes ? [bytes] : createReadStream(path)), source, admitKind);
    if (kind === 'video') target = await openScratchFile(context.config);

    const task = { kind, mimeType, sourceFd: source.fd, targetFd: target?.fd };
    const { refusal, ...cleaned } = await runInWorker(CLEANER, task);
    if (refusal) throw refuseUpload(refusal);

    const content = target
      ? { sizes: { full: target.createReadStream({ start: 0 }) }, bytes: (await target.stat()).size }
      : { bytes: cleaned.sizes.full.length };
    return await save(context, ownerId, { kind, ...cleaned, ...content });
  } finally {
    await Promise.all([source.close(), target?.close()]);
  }
}

/** The largest stored size. */
export async function openOriginal({ files }, media) {
  return { stream: await files.read(keyOf(media)), extension: FORMATS[media.kind].extension };
}

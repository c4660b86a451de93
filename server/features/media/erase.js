import { PHOTO_SIZES } from '../../../rules/media.js';
import { sql } from '../../platform/database/index.js';
import { fileKey } from './keys.js';

const BATCH = 500;

const isUnheld = sql`not exists (select from media_holds where media_id = media.id)`;

function deleteDueRows(context) {
  return context.transaction(async ({ db, clock }) => {
    const now = clock.now();
    const due = await db.column(sql`
      select id from media where erase_after <= ${now} and ${isUnheld} limit ${BATCH} for update skip locked`);
    // Asked again under the lock, since a report may have taken a hold meanwhile.
    await db.rows(sql`
      with erased as (delete from media where id = any (${due}::uuid[]) and ${isUnheld} returning id)
      insert into loose_files (file_id, check_after) select id, ${now} from erased`);
    return due.length;
  });
}

async function removeLooseFiles({ db, files, clock }) {
  const loose = await db.rows(sql`
    select id, file_id, exists (select from media where media.id = file_id) as used
    from loose_files where check_after <= ${clock.now()} limit ${BATCH}`);
  for (const { fileId } of loose.filter(({ used }) => !used)) {
    for (const size of Object.keys(PHOTO_SIZES)) await files.remove(fileKey(fileId, size));
  }
  await db.rows(sql`delete from loose_files where id = any (${loose.map(({ id }) => id)}::uuid[])`);
  return loose.length;
}

export async function eraseDueMedia(context) {
  while ((await deleteDueRows(context)) === BATCH);
  while ((await removeLooseFiles(context)) === BATCH);
}

/** What a member sent stays until the purge, for its recipients to report. What they never sent goes at once. */
export const eraseUnattached = ({ db, clock }, { memberId }) =>
  db.rows(sql`update media set erase_after = ${clock.now()} where owner_id = ${memberId} and subject_id is null`);

export const eraseAllOwned = ({ db, clock }, { memberId }) =>
  db.rows(sql`update media set erase_after = ${clock.now()} where owner_id = ${memberId}`);

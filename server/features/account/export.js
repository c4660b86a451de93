import { once } from 'node:events';

import yazl from 'yazl';

import { sql } from '../../platform/database/index.js';
import { openOriginal } from '../media/store.js';
import { accountSchema, readAccount } from '../profile/account.js';
import { listSessions } from './devices.js';

export async function exportAccount(context, memberId) {
  const account = JSON.parse(JSON.stringify(await readAccount(context, memberId)));
  return { account: accountSchema.parse(account), devices: await listSessions(context, memberId) };
}

/** A ZIP stream: a JSON file for each kind of data, and the member's own photos and clips. */
export async function buildExport(context, memberId) {
  const archive = new yazl.ZipFile();
  archive.on('error', (error) => archive.outputStream.destroy(error));

  for (const feature of context.features) {
    for (const [name, data] of Object.entries((await feature.exportData?.(context, memberId)) ?? {})) {
      archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), `${name}.json`);
    }
  }

  const uploads = await context.db.rows(sql`
    select * from media
    where owner_id = ${memberId} and moderation <> 'removed' and (erase_after is null or erase_after > ${context.clock.now()})`);
  addUploads(context, archive, uploads).catch((error) => archive.emit('error', error));
  return archive.outputStream;
}

/** One file is open at a time, however many there are. */
async function addUploads(context, archive, uploads) {
  for (const media of uploads) {
    const { stream, extension } = await openOriginal(context, media);
    archive.addReadStream(stream, `media/${media.id}.${extension}`, { compress: false, mtime: media.createdAt });
    const abandon = () => stream.destroy();
    archive.outputStream.once('close', abandon);
    await once(stream, 'close');
    archive.outputStream.off('close', abandon);
    if (archive.outputStream.destroyed) return;
  }
  archive.end();
}

import { hash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { sql } from '../../../platform/database/index.js';
import { Refusal } from '../../../platform/errors.js';
import { storeMedia } from '../../media/store.js';
import { addToGallery } from '../gallery.js';

/** Adds one photo that a row names. Gives `{added}` or a `{problem}`. */
export async function importPhoto(context, placeId, name, { file, credit, dryRun }) {
  const folder = path.dirname(file);
  const photo = path.resolve(folder, name.replaceAll('\\', '/'));
  // A list from elsewhere must not be able to publish any picture on this disk.
  if (!photo.startsWith(path.join(folder, path.sep))) return { problem: 'it is outside the folder of the list' };
  const bytes = await fs.readFile(photo).catch(() => null);
  if (!bytes) return { problem: 'there is no such file beside the list' };

  const checksum = hash('sha256', bytes);
  const known = sql`select id from place_pictures where place_id = ${placeId} and checksum = ${checksum}`;
  if (await context.db.row(known)) return { added: false };
  if (dryRun) return { added: true };
  try {
    const { id: mediaId } = await storeMedia(context, { ownerId: null, bytes });
    await addToGallery(context, { placeId, mediaId, ownerId: null, credit, checksum });
    return { added: true };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}

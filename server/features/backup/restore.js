import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import tar from 'tar-stream';

import { openDatabase } from '../../platform/database/index.js';
import { migrateWithin } from '../../platform/database/migrate.js';
import { OperatorError } from '../../platform/errors.js';
import { openFileStore } from '../../platform/files.js';
import { FORMAT } from './backup.js';
import { listForeignKeys, listTables, quote } from './catalogue.js';

/** Rows arrive in any order and exactly as they were, so keys are checked at the end and triggers never fire. */
async function withoutKeysOrTriggers(db, tables, load) {
  const keys = await listForeignKeys(db);
  const alterAll = (change) => db.query(tables.map(({ name }) => `alter table ${quote(name)} ${change}`).join(';'));
  await db.query(keys.map(({ table, name }) => `alter table ${table} drop constraint ${name}`).join(';'));
  await alterAll('disable trigger user');
  await load();
  await alterAll('enable trigger user');
  await db.query(
    keys.map(({ table, name, definition }) => `alter table ${table} add constraint ${name} ${definition}`).join(';'),
  );
}

async function loadArchive(db, entries, saveFile) {
  const { value: first } = await entries.next();
  const manifest = first?.header.name === 'manifest.json' && (await json(first));
  if (manifest.format !== FORMAT) throw new OperatorError('This is not a backup that this release can read.');

  // The rows go into the schema that they came from, and are then migrated like any other data.
  await migrateWithin(db, manifest.schemaVersion);
  const tables = await listTables(db);
  await withoutKeysOrTriggers(db, tables, async () => {
    await db.query(`truncate ${tables.map(({ name }) => quote(name))}`);
    for await (const entry of entries) {
      const [folder, name] = entry.header.name.split('/');
      if (folder === 'media') {
        await saveFile(path.basename(name), entry);
        continue;
      }
      const { columns } = tables.find((table) => table.name === name);
      await db.query(
        `insert into ${quote(name)} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${quote(name)}, $1)`,
        [await text(entry)],
      );
    }
  });
  for (const { name, value } of manifest.sequences) await db.query('select setval($1, $2)', [quote(name), value]);
  await migrateWithin(db);
  await db.query('analyze');
}

/** All or nothing, into a store that no server has used. */
export async function restore(config, file, log) {
  await fs.access(file).catch(({ code }) => {
    throw new OperatorError(`Cannot read ${file} (${code}).`);
  });
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const files = await openFileStore(config);
  const db = await openDatabase(config, log);
  const saved = [];
  let damage;
  try {
    if ((await listTables(db)).length > 0 || (await files.keys()).length > 0) {
      throw new OperatorError('There is data here already. Restore into an empty DATA_DIR and database.');
    }
    const unzipped = createGunzip().once('error', (error) => (damage = error));
    const archive = pipeline(createReadStream(file), unzipped, tar.extract(), () => {});
    // Before anything is awaited: an entry that arrives with no iterator is dropped, and the archive then stalls.
    const entries = archive[Symbol.asyncIterator]();
    await db.transaction((tx) =>
      loadArchive(tx, entries, async (key, content) => {
        saved.push(key);
        await files.write(key, content);
      }),
    );
  } catch (error) {
    for (const key of saved) await files.remove(key);
    throw damage ? new OperatorError(`${file} is damaged or is not a backup (${damage.message}).`) : error;
  } finally {
    await db.close();
  }
}

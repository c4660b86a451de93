import fs from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip } from 'node:zlib';

import tar from 'tar-stream';

import { OperatorError } from '../../platform/errors.js';
import { listSequences, listTables, quote } from './catalogue.js';

export const FORMAT = 1;
const ROWS_PER_ENTRY = 5000;

/** Rows stay the database's own JSON text, so no number passes through a JavaScript double. */
async function addTables(db, add) {
  await db.query('set transaction isolation level repeatable read, read only');
  const { version } = (await db.query('select max(version) as version from schema_version')).rows[0];
  await add(
    'manifest.json',
    JSON.stringify({ format: FORMAT, schemaVersion: version, sequences: await listSequences(db) }),
  );

  let total = 0;
  for (const { name, columns } of await listTables(db)) {
    await db.query(
      `declare dump cursor for select to_json(kept)::text as json from (select ${columns} from ${quote(name)}) kept`,
    );
    for (let part = 0; ; part++) {
      const { rows } = await db.query(`fetch ${ROWS_PER_ENTRY} from dump`);
      if (rows.length === 0) break;
      await add(`tables/${name}/${part}.json`, `[${rows.map(({ json }) => json)}]`);
      total += rows.length;
    }
    await db.query('close dump');
  }
  return total;
}

async function addFiles(files, add) {
  let total = 0;
  for (const key of await files.keys()) {
    try {
      await add(`media/${key}`, await buffer(await files.read(key)));
      total++;
    } catch (error) {
      // The sweep has erased it since it was listed.
      if (error.code !== 'ENOENT') throw error;
    }
  }
  return total;
}

export async function backUp({ db, files, print }, file) {
  const target = await fs.open(file, 'wx', 0o600).catch(({ code }) => {
    throw new OperatorError(
      code === 'EEXIST' ? `${file} already exists. Choose a new name.` : `Cannot write ${file} (${code}).`,
    );
  });
  const archive = tar.pack();
  const add = promisify((name, content, done) => archive.entry({ name }, content, done).on('error', done));

  async function fill() {
    const rows = await db.transaction((snapshot) => addTables(snapshot, add));
    const media = await addFiles(files, add);
    archive.finalize();
    return { rows, media };
  }

  try {
    const writing = pipeline(archive, createGzip({ level: 1 }), target.createWriteStream({ flush: true }));
    const [{ rows, media }] = await Promise.all([fill(), writing]);
    print(`Saved ${rows} rows and ${media} files to ${file}.`);
  } catch (error) {
    archive.destroy();
    await fs.rm(file);
    throw error;
  }
}

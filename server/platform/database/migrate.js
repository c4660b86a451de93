import path from 'node:path';

import Postgrator from 'postgrator';

import { OperatorError } from '../errors.js';

const MIGRATION_LOCK = 4000;

/** Migrates up to `version`, by default the latest, in the caller's transaction and one process at a time. */
export async function migrateWithin(tx, version) {
  await tx.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  const migrations = new Postgrator({
    driver: 'pg',
    migrationPattern: path.join(import.meta.dirname, '../migrations/*.sql').replaceAll(path.sep, '/'),
    schemaTable: 'schema_version',
    newline: 'LF',
    execQuery: tx.query,
  });
  const latest = await migrations.getMaxVersion();
  // Postgrator would migrate downwards, and lose data.
  if ((version ?? (await migrations.getDatabaseVersion())) > latest) {
    throw new OperatorError('This data was written by a newer release. Upgrade the server to open it.');
  }
  await migrations.migrate(String(version ?? latest));
}

export const migrate = (db) => db.transaction((tx) => migrateWithin(tx));

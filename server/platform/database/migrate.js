import path from 'node:path';

import Postgrator from 'postgrator';

import { OperatorError } from '../errors.js';

const MIGRATION_LOCK = 4000;

/** All or nothing, and one process at a time. */
export function migrate(db) {
  return db.transaction(async (tx) => {
    await tx.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    const migrations = new Postgrator({
      driver: 'pg',
      migrationPattern: path.join(import.meta.dirname, '../migrations/*.sql').replaceAll(path.sep, '/'),
      schemaTable: 'schema_version',
      newline: 'LF',
      execQuery: tx.query,
    });
    // Postgrator would migrate downwards, and lose data.
    if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
      throw new OperatorError('This database was written by a newer release. Upgrade the server to open it.');
    }
    await migrations.migrate();
  });
}

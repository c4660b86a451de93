import pg from 'pg';

import { OperatorError } from '../errors.js';
import { types } from './types.js';

export async function openPostgres({ databaseUrl }, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: 5000,
    // Closing an idle connection would throw away its prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    // Compiling a query takes longer than any of ours runs.
    options: '-c timezone=UTC -c jit=off',
  });
  const noteLoss = (error) => log.warn({ err: error }, 'lost a database connection');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  await pool.query('select 1').catch((error) => {
    throw new OperatorError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message || error.code}).`);
  });

  return {
    async borrow(use) {
      const client = await pool.connect();
      try {
        return await use(client);
      } finally {
        client.release();
      }
    },
    close: () => pool.end(),
  };
}

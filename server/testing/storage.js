import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import pg from 'pg';

export async function administer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/**
 * Settings for an empty store: a new database on `postgresUrl` if there is one, otherwise the embedded store.
 * With TEST_S3_URL set, media goes to a new bucket there.
 */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL) {
  const env = { DATA_DIR: await fs.mkdtemp(path.join(os.tmpdir(), 'community-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_S3_URL) env.S3_URL = new URL(name.replace('_', '-'), process.env.TEST_S3_URL).href;
  if (postgresUrl) {
    await administer(postgresUrl, `create database ${name}`);
    env.DATABASE_URL = new URL(name, postgresUrl).href;
  }
  return {
    env,
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
      await fs.rm(env.DATA_DIR, { recursive: true });
    },
  };
}

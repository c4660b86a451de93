import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { freePorts } from './ports.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of an installed PostgreSQL server's programs, if there is one. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME) : [];
  return [
    ...versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ].find((folder) => fs.existsSync(path.join(folder, 'initdb')));
}

/** A PostgreSQL of its own on loopback, in a temporary folder, with stock durability. */
export async function startPostgres() {
  const programs = findPostgres();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (user) fs.chownSync(folder, user.uid, user.gid);

  const call = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });
  const [port] = await freePorts(1);
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  const start = () => call('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const halt = () => call('pg_ctl', '-w', '-m', 'fast', 'stop');

  call('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove() {
      halt();
      fs.rmSync(folder, { recursive: true });
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

const environment = (extra) => ({
  ...process.env,
  PATH: [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...extra,
});

export const findProgram = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** Starts a program in the project's root, with the project's own tools on its PATH. */
export const launch = (command, args, { env, ...options } = {}) =>
  spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: environment(env),
    ...options,
  });

export async function run(command, args, options) {
  const [code] = await once(launch(command, args, options), 'exit');
  if (code !== 0) throw new Error(`${command} ${args.slice(0, 3).join(' ')} failed`);
}

import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import readline from 'node:readline';

import { createClient, joinCommunity } from './client.js';
import { plainPhoto } from './pictures.js';

const CLI = path.join(import.meta.dirname, '../cli.js');
const environment = (env) => ({ PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', ...env });

/** Runs the command line to its end. */
export const runCli = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: environment(env) }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });

/** `serve --local` in a process of its own, as an operator runs it. */
export async function spawnServer(env, { cli = CLI } = {}) {
  const child = spawn(process.execPath, [cli, 'serve', '--local'], {
    env: environment(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code);
  const printed = [];
  const output = new EventEmitter().setMaxListeners(0);
  readline.createInterface(child.stdout).on('line', (line) => output.emit('line', printed.push(line)));
  exited.then(() => output.emit('line'));

  async function takeLine(start) {
    for (;;) {
      const index = printed.findIndex((line) => line.startsWith(start));
      if (index >= 0) return printed.splice(index, 1)[0].slice(start.length);
      if (child.exitCode !== null || child.signalCode) throw new Error(`The server ended: ${printed.join('\n')}`);
      await once(output, 'line');
    }
  }

  const server = {
    pid: child.pid,
    printed,
    url: new URL((await takeLine('Ready at ')).split(' ')[0]).origin,
    codeFor: (email) => takeLine(`Sign-in code for ${email}: `),
    /** A member's client, pointed at this process. */
    as: (member) => ({ ...member, ...createClient(server, member.token) }),
    join: async (username, profile) =>
      joinCommunity(server, {
        email: `${username}@example.com`,
        username,
        displayName: username,
        accountType: 'other',
        photo: await plainPhoto(),
        ...profile,
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
  server.visitor = createClient(server);
  return server;
}

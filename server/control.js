import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import readline from 'node:readline';

import { features } from './features/index.js';
import { openContext } from './platform/context.js';
import { DataFolderInUse } from './platform/database/embedded.js';
import { OperatorError, Refusal } from './platform/errors.js';
import { createLog } from './platform/log.js';

export const commands = Object.assign({}, ...features.map((feature) => feature.commands));

// A socket's path holds about 100 bytes, so the shorter spelling is used.
function socketPath({ dataDir }) {
  const absolute = path.join(dataDir, 'control.sock');
  if (process.platform === 'win32') return path.join('\\\\?\\pipe', absolute);
  const relative = `./${path.relative('.', absolute)}`;
  return relative.length < absolute.length ? relative : absolute;
}

const sendLine = (socket, value) => socket.write(`${JSON.stringify(value)}\n`);

/** Only one process can open the embedded store, so a running server carries out commands for the others. */
export async function listenForCommands(context) {
  const address = socketPath(context.config);
  // We hold the data folder's lock, so a socket there was left by a killed process.
  await fs.rm(path.join(context.config.dataDir, 'control.sock'), { force: true });

  const server = net.createServer((socket) => {
    const lines = readline.createInterface(socket);
    lines.on('error', (error) => context.log.warn({ err: error }, 'a command lost its caller'));
    lines.once('line', async (line) => {
      try {
        const { name, input } = JSON.parse(line);
        await commands[name].run({ ...context, print: (text) => sendLine(socket, { text }) }, input);
        sendLine(socket, { done: true });
      } catch (error) {
        const expected = error instanceof OperatorError || error instanceof Refusal;
        sendLine(socket, { failure: expected ? error.message : error.stack });
      }
      socket.end();
    });
  });
  await once(server.listen(address), 'listening');
  await fs.chmod(address, 0o600);
  return () => once(server.close(), 'close');
}

async function handToServer(config, request, print) {
  const socket = net.connect(socketPath(config));
  await once(socket, 'connect').catch(() => {
    throw new OperatorError(`DATA_DIR: another process is using ${config.dataDir}. Try again in a moment.`);
  });
  sendLine(socket, request);
  for await (const line of readline.createInterface(socket)) {
    const { text, failure, done } = JSON.parse(line);
    if (done) return;
    if (failure) throw new OperatorError(failure);
    print(text);
  }
  throw new OperatorError('The server stopped before the command finished.');
}

export async function runCommand(config, name, input, print) {
  let context;
  try {
    context = await openContext({ config, features, print, log: createLog(config) });
  } catch (error) {
    if (error instanceof DataFolderInUse) return handToServer(config, { name, input }, print);
    throw error;
  }
  try {
    await commands[name].run(context, input);
  } finally {
    await context.close();
  }
}

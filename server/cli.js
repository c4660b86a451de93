#!/usr/bin/env node
import { program } from 'commander';

import { startServer } from './app.js';
import { readConfig } from './config.js';
import { commands, runCommand } from './control.js';
import { restore } from './features/backup/restore.js';
import { hasWebBuild } from './http/web.js';
import { OperatorError, Refusal } from './platform/errors.js';
import { createLog } from './platform/log.js';
import { version } from './version.js';

const print = (text) => console.log(text);

async function serve({ local }) {
  const config = readConfig(process.env, { local });
  print(config.databaseUrl ? 'Opening PostgreSQL…' : `Opening the data in ${config.dataDir}…`);
  const server = await startServer(config, { print });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
  print(hasWebBuild() ? `Ready at ${server.url}/app/` : `Ready at ${server.url} (the API alone: no web build)`);
}

program.name('naturist-community').version(version);
program
  .command('serve')
  .description('serve the API and the web app')
  .option('--local', 'for trying it out: print sign-in codes and accept test purchases')
  .action(serve);

// Unlike the other commands it must not find the store migrated, so it opens no context.
program
  .command('restore')
  .description('load a backup into an empty store')
  .argument('<file>')
  .action(async (file) => {
    const config = readConfig(process.env);
    await restore(config, file, createLog(config));
    print(`Restored ${file}.`);
  });

for (const [name, { declare }] of Object.entries(commands)) {
  const command = program.command(name);
  declare(command);
  command.action(() => {
    const args = command.registeredArguments.map((argument, index) => [argument.name(), command.processedArgs[index]]);
    return runCommand(readConfig(process.env), name, { ...command.opts(), ...Object.fromEntries(args) }, print);
  });
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}

import path from 'node:path';

import { backUp } from './backup.js';

const backupCommand = {
  declare: (command) =>
    command
      .description('save the database and media as one archive')
      .argument('<file>', 'a new file', (file) => path.resolve(file)),
  run: (context, { file }) => backUp(context, file),
};

export const backup = { commands: { backup: backupCommand } };

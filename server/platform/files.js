import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Media files by key, in a folder that several processes may share. */
export async function openFileStore({ dataDir }) {
  const folder = path.join(dataDir, 'media');
  await fs.mkdir(folder, { recursive: true });
  const pathOf = (key) => path.join(folder, key);

  return {
    /** Whole or not at all. `content` is a buffer or a stream. */
    async write(key, content) {
      const partial = pathOf(`${randomUUID()}.partial`);
      await fs.writeFile(partial, content, { flush: true });
      await fs.rename(partial, pathOf(key));
    },
    read: async (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => fs.rm(pathOf(key), { force: true }),
    keys: () => fs.readdir(folder),
  };
}

import fs from 'node:fs/promises';
import path from 'node:path';

/** Media files by key, in a bucket or in a folder that several processes may share. */
export async function openFileStore({ dataDir, s3Url }) {
  if (s3Url) return (await import('./s3.js')).openS3Store(s3Url);

  const folder = path.join(dataDir, 'media');
  await fs.mkdir(folder, { recursive: true });
  const pathOf = (key) => path.join(folder, key);
  const partialOf = (key) => pathOf(`${key}.partial`);

  return {
    /** Whole or not at all. `content` is a buffer or a stream. */
    async write(key, content) {
      const partial = partialOf(key);
      await fs.writeFile(partial, content, { flush: true });
      await fs.rename(partial, pathOf(key));
    },
    /** Rejects with `ENOENT` if there is no such file. */
    read: async (key, range) => (await fs.open(pathOf(key))).createReadStream(range),
    remove: (key) => Promise.all([pathOf(key), partialOf(key)].map((file) => fs.rm(file, { force: true }))),
    keys: async () => (await fs.readdir(folder)).filter((name) => !name.endsWith('.partial')),
  };
}

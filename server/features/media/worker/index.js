import fs from 'node:fs';

import { cleanPhoto } from './photo.js';

// The decoders describe a damaged file on the console, which would spoil the server's log. This thread has its own.
Object.assign(console, { log() {}, warn() {} });

function openSource(fd) {
  const { size } = fs.fstatSync(fd);
  function read(start, end) {
    const bytes = Buffer.alloc(end - start);
    fs.readSync(fd, bytes, 0, bytes.length, start);
    return bytes;
  }
  return { size, read };
}

/** Resolves to the cleaned file's facts, or to `{refusal}` with a key of `MEDIA_REFUSALS`. */
export default async function clean({ kind, mimeType, sourceFd, targetFd }) {
  const source = openSource(sourceFd);
  const cleanClip = kind === 'video' && (await import('./clip.js')).cleanClip;
  try {
    return await (cleanClip ? cleanClip(source, targetFd) : cleanPhoto(source.read(0, source.size), mimeType));
  } catch (error) {
    // A failing disk is our fault; whatever else a decoder throws is the file's.
    if (error.syscall) throw error;
    return { refusal: 'damaged' };
  }
}

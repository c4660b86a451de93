import parseRange from 'range-parser';

import { notFound, Refusal } from '../../platform/errors.js';
import { FORMATS, keyOf } from './keys.js';

const UNSATISFIABLE = -1;

/** The one range asked for. A malformed header, or several ranges, get the whole file, as HTTP allows. */
function rangeOf(request, reply, bytes) {
  const ranges = /^bytes=\d*-\d*$/.test(request.headers.range) && parseRange(bytes, request.headers.range);
  if (ranges !== UNSATISFIABLE) return ranges[0];
  reply.header('content-range', `bytes */${bytes}`);
  throw new Refusal(416, 'invalid', 'This range is outside the file.');
}

/**
 * Sends a file that the viewer may have. Like every answer it is `no-store`: no proxy or browser keeps a picture
 * past a block, a deletion or a sign-out.
 */
export async function sendMedia({ files }, request, reply, media) {
  // View-once media gets one request, so that one must carry all of it.
  const seekable = media.kind === 'video' && media.subjectType !== 'view_once';
  const range = seekable ? rangeOf(request, reply, media.bytes) : undefined;
  const key = keyOf(media, request.query.size);
  const stream = await files.read(key, range).catch((error) => {
    // Erased since it was looked up.
    throw error.code === 'ENOENT' ? notFound() : error;
  });

  reply.type(FORMATS[media.kind].mimeType);
  if (seekable) reply.header('accept-ranges', 'bytes');
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${media.bytes}`);
  if (key === keyOf(media)) reply.header('content-length', range ? range.end - range.start + 1 : media.bytes);
  return reply.send(stream);
}

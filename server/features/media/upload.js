import { MEDIA_LIMITS } from '../../../rules/media.js';
import { spend } from '../../platform/allowances.js';
import { invalid } from '../../platform/errors.js';
import { requireOpenGate } from '../auth/admission.js';
import { refuseUpload } from './intake.js';
import { storeMedia } from './store.js';

// The parser's own limit lies past ours, so that it never cuts a file short unnoticed.
export const MOST_BODY_BYTES = MEDIA_LIMITS.bytes.video + 64 * 1024;

const noFile = () => invalid({ file: 'Send one whole file, as the multipart part `file`.' });

async function* chunksOf(request) {
  try {
    const { fieldname, file } = await request.file();
    if (fieldname !== 'file') throw noFile();
    yield* file;
    if (file.truncated) throw noFile();
  } catch {
    throw noFile();
  }
}

export async function receiveUpload(context, request) {
  const { viewer } = request;
  try {
    // Only Setup needs an upload before the gate opens, and it needs a photo.
    if (viewer.gate !== 'setup') requireOpenGate(viewer);
    if (!request.isMultipart()) throw noFile();
    if (request.headers['content-length'] > MOST_BODY_BYTES) throw refuseUpload('video');
    await spend(context, viewer.gate === 'open' ? 'uploads' : 'uploadsBeforeJoining', viewer.id);

    async function admitKind(kind) {
      if (kind !== 'video') return;
      requireOpenGate(viewer);
      await spend(context, 'clipsDaily', viewer.id);
    }
    return await storeMedia(context, { ownerId: viewer.id, chunks: chunksOf(request), admitKind });
  } finally {
    // A browser reads no answer until it has sent everything, so the rest is let through and dropped.
    request.raw.unpipe().resume();
  }
}

import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { fileTypeFromBuffer } from 'file-type';

import { MEDIA_LIMITS, MEDIA_REFUSALS } from '../../../rules/media.js';
import { invalid, Refusal } from '../../platform/errors.js';

const SNIFFED_BYTES = 4100;
const KINDS = {
  photo: /^image\/(jpeg|a?png|webp|gif|hei[cf](-sequence)?)$/,
  video: /^video\/(mp4|quicktime|x-m4v|3gpp)$/,
};

/** `reason` is a key of `MEDIA_REFUSALS`. */
export function refuseUpload(reason) {
  const message = MEDIA_REFUSALS[reason];
  if (reason === 'length') return invalid({ file: message });
  return ['type', 'damaged'].includes(reason)
    ? new Refusal(415, 'unsupported_type', message)
    : new Refusal(413, 'too_large', message);
}

/** A file with no name, so that not even a crash leaves an upload on disk with its location still in it. */
export async function openScratchFile({ dataDir }) {
  const name = path.join(dataDir, `${randomUUID()}.scratch`);
  const file = await fs.open(name, 'wx+', 0o600);
  await fs.unlink(name);
  return file;
}

/** Goes by the content: a name or a declared type proves nothing. */
async function identify(head) {
  const { mime: mimeType = '' } = (await fileTypeFromBuffer(head).catch(() => null)) ?? {};
  const kind = Object.keys(KINDS).find((kind) => KINDS[kind].test(mimeType));
  if (!kind) throw refuseUpload('type');
  return { kind, mimeType };
}

/** Writes `chunks` to `file`, and stops as soon as they prove to be of the wrong type or too large. */
export async function takeIn(chunks, file, admitKind) {
  let head = Buffer.alloc(0);
  let size = 0;
  let type;

  async function settleType() {
    type = await identify(head);
    await admitKind?.(type.kind);
  }

  for await (const chunk of chunks) {
    if (!type) head = Buffer.concat([head, chunk.subarray(0, SNIFFED_BYTES)]);
    if (!type && head.length >= SNIFFED_BYTES) await settleType();
    size += chunk.length;
    if (type && size > MEDIA_LIMITS.bytes[type.kind]) throw refuseUpload(type.kind);
    await file.appendFile(chunk);
  }
  if (!type) await settleType();
  return type;
}

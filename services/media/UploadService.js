import { t } from 'i18next';

import { MEDIA_LIMITS, MEDIA_REFUSALS } from '../../rules/media';
import { createAccountStore } from '../../stores/accountStores';
import { useSessionStore } from '../../stores/sessionStore';
import { ApiError, authHeaders, noAnswer, readAnswer } from '../ApiService';
import { serverAddress } from '../serverAddress';
import { deviceFiles } from './deviceFiles';

// Long enough for the server to work through other people's uploads after the last byte.
const STALL_MS = 90_000;

createAccountStore('deviceFiles', {}, { onWipe: () => deviceFiles.wipe() });

async function requireSendable(local) {
  const bytes = await deviceFiles.sizeOf(local);
  if (bytes === null) throw new ApiError(400, { code: 'invalid', message: t('media:fileGone') });
  if (bytes > MEDIA_LIMITS.bytes[local.kind]) {
    throw new ApiError(413, { code: 'too_large', message: MEDIA_REFUSALS[local.kind] });
  }
}

export const UploadService = {
  /** Resolves to the media, or throws an `ApiError`. `onProgress` hears a fraction from 0 to 1. */
  async upload(local, { onProgress, signal } = {}) {
    // Read first, so that a file is never sent in the name of whoever signs in next.
    const { token } = useSessionStore.getState();
    await requireSendable(local);

    const transfer = new AbortController();
    const stop = () => transfer.abort();
    let stall = setTimeout(stop, STALL_MS);
    if (signal?.aborted) stop();
    signal?.addEventListener('abort', stop);

    function noteProgress(fraction) {
      clearTimeout(stall);
      stall = setTimeout(stop, STALL_MS);
      onProgress?.(fraction);
    }

    let answer;
    try {
      const options = { headers: authHeaders(token), signal: transfer.signal, onProgress: noteProgress };
      answer = await deviceFiles.send(local, `${serverAddress}/media`, options);
    } catch {
      if (signal?.aborted) throw noAnswer('cancelled');
      throw noAnswer(transfer.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(stall);
      signal?.removeEventListener('abort', stop);
    }
    // A proxy with a lower limit refuses in its own words, and trying again would not help.
    if (answer.status === 413 && !answer.text.startsWith('{')) {
      throw new ApiError(413, { code: 'too_large', message: t('media:tooLarge') });
    }
    return readAnswer({ ...answer, token });
  },

  /** A JSON-safe copy of a picked file that outlives a restart, until it is discarded or its member signs out. */
  keep: async (local) => (local.keptAs ? local : deviceFiles.keep(local)),

  discard: (local) => deviceFiles.discard(local),
};

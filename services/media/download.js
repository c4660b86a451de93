import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { t } from 'i18next';

import { useSessionStore } from '../../stores/sessionStore';
import { authHeaders, noAnswer, readAnswer } from '../ApiService';
import { serverAddress } from '../serverAddress';
import { downloadFolder, erase } from './deviceFiles';

// A failed download gives neither status nor body, only a message that names the status.
const STATUS_IN_MESSAGE = /status:? (\d{3})/i;
const CODES = { 401: 'unauthorized', 404: 'not_found', 410: 'gone', 429: 'rate_limited', 503: 'unavailable' };

function refuse(status, token) {
  const message = [404, 410].includes(status) ? t('media:unavailable') : undefined;
  readAnswer({ status, text: JSON.stringify({ code: CODES[status] ?? 'internal', message }), token });
}

/**
 * Fetches a file in one request, straight to disk, since a clip or an export can be larger than the app's memory.
 * Resolves to `{uri, release}`, or throws an `ApiError`.
 */
export async function download(path, { signal, fileName } = {}) {
  const { token } = useSessionStore.getState();
  const folder = downloadFolder(randomUUID());
  const release = () => erase(folder);
  // Left to itself the system names the file by its type, and a player tells a clip's format by that extension.
  const target = fileName ? new File(folder, fileName) : folder;
  try {
    const { uri } = await File.downloadFileAsync(serverAddress + path, target, { headers: authHeaders(token), signal });
    return { uri, release };
  } catch (error) {
    release();
    const status = Number(error.message.match(STATUS_IN_MESSAGE)?.[1]);
    if (status >= 400) refuse(status, token);
    throw noAnswer(signal?.aborted ? 'cancelled' : 'offline');
  }
}

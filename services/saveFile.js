import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { ApiError, authHeaders, noAnswer } from './ApiService';
import { downloadedFile } from './media/deviceFiles';
import { serverAddress } from './serverAddress';

// A failed download gives no status, only a message that names it.
const STATUS_IN_MESSAGE = /status:? (\d{3})/i;

function toApiError({ message }) {
  const status = Number(message.match(STATUS_IN_MESSAGE)?.[1]);
  return status ? new ApiError(status, { code: status === 429 ? 'rate_limited' : 'internal' }) : noAnswer('offline');
}

/** Downloads a file and offers it to the share sheet. It goes straight to disk, since an export can be large. */
export async function saveFromServer(path, fileName, mimeType) {
  const options = { headers: authHeaders(), idempotent: true };
  const file = await File.downloadFileAsync(serverAddress + path, downloadedFile(fileName), options).catch((error) =>
    Promise.reject(toApiError(error)),
  );
  await Sharing.shareAsync(file.uri, { mimeType });
}

import { useSessionStore } from '../../stores/sessionStore';
import { authHeaders, noAnswer, readAnswer } from '../ApiService';
import { serverAddress } from '../serverAddress';
import { deviceFiles } from './deviceFiles';

/** Fetches a file in one request, past every cache. Resolves to `{uri, release}`, or throws an `ApiError`. */
export async function download(path, signal) {
  const { token } = useSessionStore.getState();
  const response = await fetch(serverAddress + path, { headers: authHeaders(token), signal }).catch(() => {
    throw noAnswer(signal.aborted ? 'cancelled' : 'offline');
  });
  if (!response.ok) readAnswer({ status: response.status, text: await response.text(), token });
  return deviceFiles.download(response);
}

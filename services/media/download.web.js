import { useSessionStore } from '../../stores/sessionStore';
import { authHeaders, noAnswer, readAnswer } from '../ApiService';
import { serverAddress } from '../serverAddress';
import { lend } from './deviceFiles.web';

export async function download(path, { signal } = {}) {
  const { token } = useSessionStore.getState();
  const lost = () => Promise.reject(noAnswer(signal?.aborted ? 'cancelled' : 'offline'));
  const response = await fetch(serverAddress + path, { headers: authHeaders(token), signal }).catch(lost);
  if (!response.ok) readAnswer({ status: response.status, text: await response.text().catch(lost), token });
  return lend(await response.blob().catch(lost));
}

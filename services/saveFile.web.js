import { useSessionStore } from '../stores/sessionStore';
import { authHeaders, noAnswer, readAnswer } from './ApiService';
import { serverAddress } from './serverAddress';

// The browser reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

export async function saveFromServer(path, fileName) {
  const { token } = useSessionStore.getState();
  const offline = () => Promise.reject(noAnswer('offline'));
  const response = await fetch(serverAddress + path, { headers: authHeaders(token) }).catch(offline);
  if (!response.ok) return readAnswer({ status: response.status, text: await response.text(), token });

  const href = URL.createObjectURL(await response.blob().catch(offline));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

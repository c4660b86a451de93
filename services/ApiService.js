import EventEmitter from 'eventemitter3';

import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { serverAddress } from './serverAddress';

const PATIENCE_MS = 10_000;
const GATE_CODES = ['setup_required', 'membership_required', 'suspended'];

/** Emits `unauthorized` and `gateClosed`. */
export const apiEvents = new EventEmitter();

/** A refusal by the server or, with status 0, a call that got no answer (`offline` or `timeout`). */
export class ApiError extends Error {
  constructor(status, { code, message, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }

  /** Whether the same call may succeed later, so that a queue should keep trying. */
  get temporary() {
    return [0, 401, 429].includes(this.status) || this.status >= 500 || GATE_CODES.includes(this.code);
  }
}

export const authHeaders = (token = useSessionStore.getState().token) =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** The body of an answer, or the `ApiError` that it amounts to. */
export function readAnswer({ status, text, token }) {
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    // A proxy or a captive portal answered in the server's place.
    throw new ApiError(503, { code: 'unavailable' });
  }
  useConnectionStore.setState({ online: true });
  if (status < 400) return body;
  if (token && token === useSessionStore.getState().token) {
    if (status === 401) apiEvents.emit('unauthorized');
    if (GATE_CODES.includes(body.code)) apiEvents.emit('gateClosed');
  }
  throw new ApiError(status, body);
}

export function noAnswer(code) {
  if (code === 'offline') useConnectionStore.setState({ online: false });
  return new ApiError(0, { code });
}

function withQuery(path, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** The status and text of the answer, or the `failure` that kept it away. */
async function exchange(method, path, body, token) {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  try {
    const response = await fetch(serverAddress + path, {
      method,
      headers: { ...authHeaders(token), ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: patience.signal,
    });
    // On Android the body of an answer that was cut off or aborted never settles.
    const overdue = new Promise((_, reject) => patience.signal.addEventListener('abort', reject));
    return { status: response.status, text: await Promise.race([response.text(), overdue]) };
  } catch {
    return { failure: patience.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timer);
  }
}

/** A call ends with the session that made it, unless it is given a `token` of its own. */
async function call(method, path, body, { token: ownToken } = {}) {
  const token = ownToken ?? useSessionStore.getState().token;
  const { failure, ...answer } = await exchange(method, path, body, token);
  // Whoever has signed in since must neither be shown this answer nor be offered to try again.
  const outlived = token && !ownToken && token !== useSessionStore.getState().token;
  if (outlived) throw new ApiError(401, { code: 'unauthorized' });
  if (failure) throw noAnswer(failure);
  return readAnswer({ ...answer, token });
}

export const api = {
  get: (path, query, options) => call('GET', withQuery(path, query), undefined, options),
  post: (path, body) => call('POST', path, body),
  put: (path, body) => call('PUT', path, body),
  patch: (path, body) => call('PATCH', path, body),
  delete: (path, options) => call('DELETE', path, undefined, options),
};

import { randomUUID } from 'node:crypto';

import { connectSocket } from './socket.js';

/** Calls the API over real HTTP. `get`, `post` and the like return the body and throw on a refusal; `try` never throws. */
export function createClient(server, token) {
  async function request(method, path, body, headers) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json') && bytes.length > 0;
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  const client = { token, try: {}, connect: () => connectSocket(server.url, token) };
  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client.try[verb] = (...call) => request(verb.toUpperCase(), ...call);
    client[verb] = async (path, ...rest) => {
      const { status, body } = await client.try[verb](path, ...rest);
      if (status >= 400) throw new Error(`${verb.toUpperCase()} ${path} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  }
  client.try.upload = (bytes, name) => client.try.post('/media', formWith(bytes, name));
  client.upload = (bytes, name) => client.post('/media', formWith(bytes, name));
  return client;
}

function formWith(bytes, name = 'upload') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** `server` has a `url`, and `codeFor(email)` gives the code that it last printed. */
export async function signIn(server, email) {
  const visitor = createClient(server);
  await visitor.post('/auth/email-code', { email });
  const { token } = await visitor.post('/auth/verify', { email, code: await server.codeFor(email) });
  const client = createClient(server, token);
  return Object.assign(client, { email, id: (await client.get('/me')).id });
}

/** Takes a new account through Setup and, unless `plan` is null, the Paywall. */
export async function joinCommunity(server, { email, photo, plan = 'yearly', ...profile }) {
  const member = await signIn(server, email);
  const { id: photoId } = await member.upload(photo);
  await member.put('/me/profile', { birthDate: '1985-06-15', bio: '', acceptGuidelines: true, photoId, ...profile });
  if (plan) await member.post('/me/membership', { plan, receipt: `sim_${randomUUID()}` });
  return Object.assign(member, { photoId, username: profile.username, displayName: profile.displayName });
}

import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

/** Calls the API at `url`. `call` gives `{ status, body, headers }`; the verbs give the body, and throw on a refusal. */
export function caller(url, accessToken) {
  async function call(method, path, body, headers) {
    const json = body !== undefined && !(body instanceof FormData || Buffer.isBuffer(body));
    const response = await fetch(url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = method !== 'HEAD' && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  const verb =
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await call(method, path, ...rest);
      if (status >= 300)
        throw Object.assign(new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`), { status, body });
      return body;
    };

  /** Opens `/events` and resolves once subscribed. `frames` fills with what arrives after that. */
  async function listen() {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/events`);
    const frames = [];
    socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
    const closed = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token: accessToken }));
    await Promise.race([once(socket, 'message'), closed]);
    if (frames.shift()?.type !== 'ready') throw new Error(`The socket was closed with ${await closed}.`);
    return { socket, frames, closed, ofType: (type) => frames.filter((frame) => frame.type === type) };
  }

  return {
    url,
    accessToken,
    call,
    listen,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export function pkcePair() {
  const codeVerifier = randomBytes(32).toString('base64url');
  return { codeVerifier, codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url') };
}

/** Signs in by mailed code. `backend` is `{ url, codeFor(email) }`. Gives the profile, its tokens and a caller. */
export async function signIn(backend, email) {
  const { codeVerifier, codeChallenge } = pkcePair();
  const anyone = caller(backend.url);
  await anyone.post('/auth/code', { email, codeChallenge });
  const tokens = await anyone.post('/auth/login', { email, code: await backend.codeFor(email), codeVerifier });
  const api = caller(backend.url, tokens.accessToken);
  return { ...(await api.get('/me')), ...tokens, ...api };
}

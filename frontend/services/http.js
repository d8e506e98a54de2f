import axios from 'axios';
import { jwtDecode } from 'jwt-decode';
import { MINUTE, Refusal, SECOND } from '@rules';

const TIMEOUT_MS = 15 * SECOND;
const PROBE_TIMEOUT_MS = 5 * SECOND;
const RENEW_AT = 0.7;
const GATEWAY_FAULTS = [502, 504];

/** A request that did not succeed. `status` is 0 when our server gave no answer. */
export class RequestFailure extends Error {
  constructor(status, { code, message, ...details } = {}, retryAfter) {
    super(message ?? 'The server cannot be reached. Check your connection and try again.');
    Object.assign(this, { status, code, details, retryAfter });
  }
}

function failureOf({ status, data, headers, config }) {
  const isJson = headers['content-type']?.includes('json');
  // A request for bytes is refused in bytes too.
  const isBytes = typeof data?.byteLength === 'number' && isJson;
  const body = isBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
  const retryAfter = Number(headers['retry-after']);
  if (body?.code) return new RequestFailure(status, body, retryAfter);
  if (config.method === 'head' && isJson && status >= 400 && !GATEWAY_FAULTS.includes(status))
    return new RequestFailure(status, { message: `The server refused it, with status ${status}.` }, retryAfter);
  // Without a code it came from something in between, such as a proxy or a Wi-Fi sign-in page.
  return status === 413 ? new RequestFailure(status, new Refusal('too_large').toJSON()) : new RequestFailure(0);
}

const readBody = ({ data }) => (typeof data === 'object' ? data : undefined);

/** One request, with no sign-in and no retry. `read(response)` gives the answer, or nothing if it is not our server's. */
export async function send(baseURL, { read = readBody, ...request }) {
  const response = await axios.request({ baseURL, timeout: TIMEOUT_MS, validateStatus: null, ...request }).catch(() => {
    throw new RequestFailure(0);
  });
  const answer = response.status < 300 ? read(response) : undefined;
  if (answer !== undefined) return answer;
  throw failureOf(response);
}

/** Tokens as they are stored. `renewAt` is by this device's clock, which may be wrong. */
export function credentialsFrom({ accessToken, refreshToken }) {
  const { sub, iat, exp } = jwtDecode(accessToken);
  return { uid: sub, accessToken, refreshToken, renewAt: Date.now() + (exp - iat) * SECOND * RENEW_AT };
}

/** The API as one signed-in user. Only the server's explicit refusal of a refresh calls `onRefused`. */
export function createHttp({ baseUrl, credentials: initial, onRenewed, onRefused, onUnreachable }) {
  let credentials = initial;
  let renewal = null;
  let closed = false;
  const underWay = new Set();

  async function refresh() {
    try {
      const data = { refreshToken: credentials.refreshToken };
      const renewed = credentialsFrom(await send(baseUrl, { method: 'post', url: '/auth/refresh', data }));
      // Saved before it is used: using it ends the life of the token that is on disk.
      if (!closed) await onRenewed(renewed);
      credentials = renewed;
    } catch (failure) {
      if (failure.status === 401 && !closed) onRefused(failure);
      throw failure;
    } finally {
      renewal = null;
    }
  }

  /** An access token that is not about to expire, and is not the `refused` one. */
  async function accessToken(refused) {
    if (credentials.accessToken === refused || Date.now() >= credentials.renewAt) await (renewal ??= refresh());
    return credentials.accessToken;
  }

  async function signedIn(config) {
    const sendWith = (token) => {
      if (closed) throw new RequestFailure(401, new Refusal('not_signed_in').toJSON());
      return send(baseUrl, { ...config, headers: { ...config.headers, authorization: `Bearer ${token}` } });
    };
    try {
      const token = await accessToken();
      return await sendWith(token).catch(async (failure) => {
        if (failure.status !== 401) throw failure;
        return sendWith(await accessToken(token));
      });
    } catch (failure) {
      if (failure.status === 0) onUnreachable();
      throw failure;
    }
  }

  function request(config) {
    const sent = signedIn(config).finally(() => underWay.delete(sent));
    underWay.add(sent);
    return sent;
  }

  async function idle() {
    while (underWay.size) await Promise.allSettled([...underWay]);
  }

  const withBody =
    (method) =>
    (url, data = {}, options) =>
      request({ method, url, data, ...options });
  return {
    accessToken,
    credentials: () => credentials,
    get: (url, params) => request({ url, params }),
    getBytes: async (url, params) =>
      new Uint8Array(await request({ url, params, responseType: 'arraybuffer', timeout: MINUTE })),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
    idle,
    /** A request that gives way: it waits until no other is out. */
    whenIdle: (config) => idle().then(() => signedIn(config)),
    isReachable: () => send(baseUrl, { url: '/health', timeout: PROBE_TIMEOUT_MS }).then(Boolean, () => false),
    close: () => (closed = true),
  };
}

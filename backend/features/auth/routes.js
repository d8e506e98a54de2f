import { createHash } from 'node:crypto';
import * as z from 'zod';
import { APP_REDIRECT, fields, Refusal, WEB_REDIRECT_PATH } from '#rules';
import { PUBLIC } from '#platform/http/guard.js';
import { networkOf } from '#platform/http/rates.js';
import { DONE, Done, Tokens } from '#platform/http/records.js';
import { checkCode, mailCode } from './codes.js';
import { sendNotice } from './notice-page.js';
import { refreshSession, signIn, signOut } from './sessions.js';

const { email, code } = fields;
const codeChallenge = z.string().regex(/^[\w-]{43}$/, 'The code challenge must be a SHA-256 hash in base64url.');
const token = z.string().max(1024);

function redirectsOf(origin) {
  // People open a server on their own machine by either of its names.
  const origins = [origin, origin.replace(/^http:\/\/127\.0\.0\.1:/, 'http://localhost:')];
  return [APP_REDIRECT, ...origins.map((one) => one + WEB_REDIRECT_PATH)];
}

export default function authRoutes(app, platform) {
  const post = (path, body, response, handler) =>
    app.post(path, { config: PUBLIC, schema: { body: z.object(body), response } }, handler);

  const querystring = z.object({
    redirect_uri: z.string(),
    state: z.string().max(200),
    code_challenge: codeChallenge,
    code_challenge_method: z.literal('S256'),
  });
  // A person gets a page, and a program the usual refusal.
  function errorHandler(error, request, reply) {
    const isBadLink = error.validation || error.code === 'invalid_input';
    if (!isBadLink || !request.headers.accept?.includes('text/html')) throw error;
    const text = `This link cannot sign you in. Start again in the phone app, or at ${app.publicUrl()}/app.`;
    return sendNotice(reply.code(422), { title: 'Sign in', text });
  }
  app.get('/auth/authorize', { config: PUBLIC, schema: { querystring }, errorHandler }, (request, reply) => {
    if (!redirectsOf(app.publicUrl()).includes(request.query.redirect_uri)) {
      throw Refusal.ofField('redirect_uri', `Sign-in returns only to the app, at ${app.publicUrl()}/app.`);
    }
    return reply.sendFile('sign-in.html');
  });

  const withNetwork = (request) => ({ ...request.body, network: networkOf(request) });

  post('/auth/code', { email, codeChallenge }, { 202: Done }, async (request, reply) => {
    await mailCode(platform, withNetwork(request));
    return reply.code(202).send(DONE);
  });

  // Lets the sign-in page catch a typo before it hands the code to the app.
  post('/auth/check', { email, code, codeChallenge }, { 200: Done }, async (request) => {
    await checkCode(platform, withNetwork(request), { spend: false });
    return DONE;
  });

  post('/auth/login', { email, code, codeVerifier: token }, { 200: Tokens }, async (request) => {
    const challenge = createHash('sha256').update(request.body.codeVerifier).digest('base64url');
    await checkCode(platform, { ...withNetwork(request), codeChallenge: challenge }, { spend: true });
    return signIn(platform, request.body.email);
  });

  post('/auth/refresh', { refreshToken: token }, { 200: Tokens }, ({ body }) =>
    refreshSession(platform, body.refreshToken),
  );

  post('/auth/logout', { refreshToken: token }, { 200: Done }, async ({ body }) => {
    await signOut(platform, body.refreshToken);
    return DONE;
  });
}

import { inputs } from '#rules';
import { PUBLIC } from '#platform/http/guard.js';
import { UserProfile } from '#platform/http/records.js';
import { sendNotice } from '../auth/notice-page.js';
import { findProfile } from '../users/profiles.js';
import { isSetupToken, setUp, setupToken } from './setup.js';

export default function setupRoutes(app, platform) {
  app.get('/setup', { config: PUBLIC, schema: { hide: true } }, async ({ query }, reply) => {
    if (!(await setupToken(platform))) return reply.redirect('/app');
    if (typeof query.token === 'string' && isSetupToken(platform.cipher, query.token))
      return reply.sendFile('setup.html');
    const text = 'This is not the whole set-up link. Open the one that the server printed when it started.';
    return sendNotice(reply, { title: 'Set up', text });
  });

  app.post(
    '/setup',
    { config: PUBLIC, schema: { body: inputs.setup, response: { 200: UserProfile } } },
    async ({ body }) => findProfile(platform, platform.db.service, await setUp(platform, body)),
  );
}

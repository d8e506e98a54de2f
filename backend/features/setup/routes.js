import { inputs } from '#rules';
import { PUBLIC } from '#platform/http/guard.js';
import { UserProfile } from '#platform/http/records.js';
import { findProfile } from '../users/profiles.js';
import { isSetupToken, setUp, setupToken } from './setup.js';

export default function setupRoutes(app, platform) {
  app.get('/setup', { config: PUBLIC, schema: { hide: true } }, async ({ query }, reply) => {
    if (!(await setupToken(platform))) return reply.redirect('/app');
    const isValid = typeof query.token === 'string' && isSetupToken(platform.cipher, query.token);
    return reply.sendFile(isValid ? 'setup.html' : 'setup-link.html');
  });

  app.post(
    '/setup',
    { config: PUBLIC, schema: { body: inputs.setup, response: { 200: UserProfile } } },
    async ({ body }) => findProfile(platform, platform.db.service, await setUp(platform, body)),
  );
}

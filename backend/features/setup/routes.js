import { inputs } from '#rules';
import { PUBLIC } from '#platform/http/guard.js';
import { UserProfile } from '#platform/http/records.js';
import { findProfile } from '../users/profiles.js';
import { setUp, setupToken } from './setup.js';

export default function setupRoutes(app, platform) {
  app.get('/setup', { config: PUBLIC, schema: { hide: true } }, async (request, reply) =>
    (await setupToken(platform)) ? reply.sendFile('setup.html') : reply.redirect('/app'),
  );

  app.post(
    '/setup',
    { config: PUBLIC, schema: { body: inputs.setup, response: { 200: UserProfile } } },
    async ({ body }) => findProfile(platform, platform.db.service, await setUp(platform, body)),
  );
}

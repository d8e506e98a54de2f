import * as z from 'zod';
import { fields, LIMITS, Refusal } from '#rules';
import { INSTALLERS } from '#platform/http/guard.js';
import { Installation, Meter } from '#platform/http/records.js';
import { install } from './install.js';
import { readUpload } from './upload.js';

export default function installationRoutes(app, platform) {
  app.post(
    '/installations',
    {
      config: INSTALLERS,
      schema: {
        description: 'Multipart: first `record`, a JSON field, then one to three `photos` files.',
        response: { 200: Installation.extend({ meter: Meter }) },
      },
    },
    async (request) => install(platform, request.account, await readUpload(request)),
  );

  const params = z.object({ id: fields.id, position: z.coerce.number().int().min(1).max(LIMITS.photos) });
  app.get(
    '/installations/:id/photos/:position',
    { schema: { params } },
    async ({ account, params: { id, position } }, reply) => {
      const [photo] = await platform.db
        .as(account)
        .query('select content_type, content from photos where installation_id = $1 and position = $2', [id, position]);
      if (!photo) throw new Refusal('not_found', 'That photo was not found.');
      return reply.type(photo.content_type).send(platform.cipher.openBytes('photo', photo.content));
    },
  );
}

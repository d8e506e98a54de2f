import sql from 'sql-template-tag';
import * as z from 'zod';
import { fields, inputs, LIMITS, Refusal } from '#rules';
import { INSTALLERS } from '#platform/http/guard.js';
import { Installation, Meter } from '#platform/http/records.js';
import { amend, install } from './install.js';
import { tusRoutes } from './tus-routes.js';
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

  app.post(
    '/meters/:serial/amendments',
    {
      config: INSTALLERS,
      schema: { params: z.object({ serial: fields.serial }), body: inputs.amendment, response: { 200: Meter } },
    },
    ({ account, params, body }) => amend(platform, account, params.serial, body),
  );

  const params = z.object({ id: fields.id, position: z.coerce.number().int().min(1).max(LIMITS.photos) });
  app.get(
    '/installations/:id/photos/:position',
    {
      schema: {
        description:
          'The original once it has arrived, otherwise its preview. With `preview`, the preview if there is one.',
        params,
        querystring: z.object({ preview: z.stringbool().default(false) }),
      },
    },
    async ({ account, params: { id, position }, query }, reply) => {
      const [photo] = await platform.db.as(account).query(sql`
        select content_id, content_type, preview_id, preview_type from photos
        where installation_id = ${id} and position = ${position}`);
      if (!photo) throw new Refusal('not_found', 'That photo was not found.');
      const isPreview = photo.preview_id && (query.preview || !photo.content_id);
      const content = await platform.photos.get(isPreview ? photo.preview_id : photo.content_id);
      return reply.type(isPreview ? photo.preview_type : photo.content_type).send(content);
    },
  );

  app.register(async (scope) => tusRoutes(scope, platform, params));
}

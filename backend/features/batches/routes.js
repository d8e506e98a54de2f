import sql from 'sql-template-tag';
import * as z from 'zod';
import { inputs } from '#rules';
import { STAFF } from '#platform/http/guard.js';
import { pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { checkSerials } from './check.js';
import { registerBatch, toBatch } from './register.js';

const text = z.string();
const Batch = z.object({
  id: text,
  manufacturer: text,
  reference: text,
  model: text,
  meterCount: z.number(),
  createdBy: text,
  createdAt: text,
});

export default function batchRoutes(app, platform) {
  app.post(
    '/batches',
    { config: STAFF, schema: { body: inputs.batch, response: { 200: Batch } } },
    ({ account, body }) => registerBatch(platform, account, body),
  );

  app.post(
    '/batches/check',
    { config: STAFF, schema: { body: inputs.serialCheck, response: { 200: z.object({ registered: z.array(text) }) } } },
    ({ account, body }) => checkSerials(platform, account, body.serials),
  );

  app.get(
    '/batches',
    { config: STAFF, schema: { querystring: pageQuery(), response: { 200: pageOf(Batch) } } },
    async ({ account, query: { limit, cursor } }) => {
      const rows = await platform.db.as(account).query(sql`
        select * from batches
        where ${cursor}::uuid is null or (created_at, id) < ((select created_at from batches where id = ${cursor}), ${cursor})
        order by created_at desc, id desc limit ${limit + 1}`);
      return toPage(
        rows,
        limit,
        ({ id }) => id,
        (row) => toBatch(platform.cipher, row),
      );
    },
  );
}

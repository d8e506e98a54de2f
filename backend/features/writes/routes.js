import * as z from 'zod';
import { idempotencyKey } from '#platform/http/idempotency.js';
import { settleWrite } from '#platform/writes.js';

export default function writeRoutes(app, platform) {
  const schema = {
    description: 'For a write that got no answer: its result if it went through. Otherwise its key is given up.',
    body: z.object({ key: idempotencyKey }),
    response: { 200: z.object({ done: z.boolean(), result: z.unknown().optional() }) },
  };
  app.post('/writes/settle', { schema }, ({ account, body }) => settleWrite(platform, account, body.key));
}

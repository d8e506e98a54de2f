import * as z from 'zod';

export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'An Idempotency-Key is 1 to 200 ASCII characters.')
    .optional(),
});

import * as z from 'zod';
import { fields, LIMITS } from '#rules';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
export const NEWEST = Number.MAX_SAFE_INTEGER;
export const serialNumber = z.coerce.number().int().min(0);

export const pageQuery = (cursor = fields.id, filters = {}) =>
  z.object({
    limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(50),
    cursor: cursor.optional(),
    ...filters,
  });

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** `rows` were fetched with `limit + 1`: the extra one only shows that there is more. */
export const toPage = (rows, limit, cursorOf, toItem) => ({
  items: rows.slice(0, limit).map(toItem),
  nextCursor: rows.length > limit ? String(cursorOf(rows[limit - 1])) : null,
});

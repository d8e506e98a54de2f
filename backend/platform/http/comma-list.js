import * as z from 'zod';
import { LIMITS } from '#rules';

/** An optional filter in a query string, with up to a page of values. */
export const commaList = (item) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item).max(LIMITS.pageSize))
    .optional();

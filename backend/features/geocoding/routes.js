import * as z from 'zod';
import { inputs } from '#rules';
import { OVERSEERS } from '#platform/http/guard.js';
import { geocode } from './geocode.js';
import { townsInBox } from './towns-in-box.js';

const Place = z.object({ lat: z.number(), lng: z.number(), precision: z.enum(['house', 'street', 'town']) });
const Towns = z.object({ items: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number() })) });
const degrees = (limit) => z.coerce.number().min(-limit).max(limit);
const Box = z.object({ south: degrees(90), north: degrees(90), west: degrees(180), east: degrees(180) });

export default function geocodingRoutes(app, platform) {
  app.post(
    '/geocode',
    { config: OVERSEERS, schema: { body: inputs.geocode, response: { 200: Place } } },
    ({ account, body }) => geocode(platform, account, body.address),
  );

  const description = 'At most 100 towns, spread over a box. From GeoNames, under CC BY 4.0.';
  app.get('/towns', { schema: { description, querystring: Box, response: { 200: Towns } } }, async ({ query }) => ({
    items: await townsInBox(query),
  }));
}

import * as z from 'zod';
import { inputs } from '#rules';
import { OVERSEERS } from '#platform/http/guard.js';
import { geocode } from './geocode.js';

const Place = z.object({ lat: z.number(), lng: z.number(), precision: z.enum(['house', 'street', 'town']) });

export default function geocodingRoutes(app, platform) {
  app.post(
    '/geocode',
    { config: OVERSEERS, schema: { body: inputs.geocode, response: { 200: Place } } },
    ({ account, body }) => geocode(platform, account, body.address),
  );
}

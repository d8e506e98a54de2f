import * as z from 'zod';
import { fields } from '#rules';
import { INSTALLERS, OVERSEERS } from '#platform/http/guard.js';
import { visitsOfDay } from './day.js';
import { ownRecord, requireInstaller } from './profile.js';
import { DayOfVisits, OwnRecord, Period } from './schemas.js';

export default function dayRoutes(app, platform) {
  app.get(
    '/installers/:uid/days/:day',
    {
      config: OVERSEERS,
      schema: {
        params: z.object({ uid: fields.id, day: fields.day }),
        querystring: z.object({ mapOrgId: fields.id.optional() }),
        response: { 200: DayOfVisits },
      },
    },
    async ({ account, params: { uid, day }, query }) =>
      visitsOfDay(platform, account, await requireInstaller(platform, account, uid, query.mapOrgId), day),
  );

  app.get(
    '/me/record',
    { config: INSTALLERS, schema: { querystring: Period, response: { 200: OwnRecord } } },
    ({ account, query }) => ownRecord(platform, account, query),
  );
}

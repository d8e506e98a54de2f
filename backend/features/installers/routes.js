import sql from 'sql-template-tag';
import * as z from 'zod';
import { fields, inputs, REASON_KINDS, Refusal, XLSX_TYPE } from '#rules';
import { checkRefusedRecord } from '#routines';
import { commaList } from '#platform/http/comma-list.js';
import { OVERSEERS, SUPERVISORS } from '#platform/http/guard.js';
import { FIRST_ID, pageOf, pageQuery, serialNumber, toPage } from '#platform/http/paging.js';
import { DONE, Done } from '#platform/http/records.js';
import { writeOnce } from '#platform/writes.js';
import { noteEvents } from '../meters/events.js';
import { activityOf, ActivityRow } from './activity.js';
import { exportWork } from './export.js';
import { markHandled, unmarkHandled } from './handled.js';
import { Installer } from './installer-schema.js';
import { installerProfile, requireInstaller } from './profile.js';
import { listInstallers } from './roster.js';
import { InstallerProfile, Period } from './schemas.js';

const params = z.object({ uid: fields.id });
// For staff, the company at which to see someone who has worked for several.
const company = { mapOrgId: fields.id.optional() };
const period = Period.extend(company);

export default function installerRoutes(app, platform) {
  const get = (path, schema, handler) => app.get(path, { config: OVERSEERS, schema }, handler);

  get(
    '/installers',
    {
      querystring: pageQuery(fields.id, { ...company, uids: commaList(fields.id) }),
      response: { 200: pageOf(Installer) },
    },
    async ({ account, query }) => {
      const installers = await listInstallers(platform, account, {
        cursor: FIRST_ID,
        ...query,
        limit: query.limit + 1,
      });
      return toPage(
        installers,
        query.limit,
        ({ uid }) => uid,
        (installer) => installer,
      );
    },
  );

  get('/installers/:uid', { params, querystring: period, response: { 200: InstallerProfile } }, (request) =>
    installerProfile(platform, request.account, request.params.uid, request.query),
  );

  get(
    '/installers/:uid/activity',
    { params, querystring: pageQuery(serialNumber, company), response: { 200: pageOf(ActivityRow) } },
    async ({ account, params: { uid }, query }) => {
      return activityOf(platform, account, await requireInstaller(platform, account, uid, query.mapOrgId), query);
    },
  );

  get('/installers/:uid/work.xlsx', { params, querystring: period }, async (request, reply) => {
    const workbook = await exportWork(platform, request.account, request.params.uid, request.query);
    return reply.type(XLSX_TYPE).header('content-disposition', 'attachment; filename="work.xlsx"').send(workbook);
  });

  const ofReason = (schema) => ({
    config: SUPERVISORS,
    schema: { params: params.extend({ kind: z.enum(REASON_KINDS) }), response: { 200: Done }, ...schema },
  });

  app.put('/installers/:uid/handled/:kind', ofReason({ body: inputs.handled }), (request) =>
    markHandled(platform, request.account, request.params, request.body),
  );

  app.delete('/installers/:uid/handled/:kind', ofReason(), (request) =>
    unmarkHandled(platform, request.account, request.params),
  );

  app.post(
    '/refused-records/:id/checked',
    { config: OVERSEERS, schema: { params: z.object({ id: fields.id }), response: { 200: Done } } },
    ({ account, params: { id } }) =>
      writeOnce(platform, account, async (tx) => {
        const concerned = await tx.query(
          sql`select * from ${checkRefusedRecord.call({ wanted: id, moment: platform.now() })}`,
        );
        if (!concerned.length) throw new Refusal('not_found', 'That record was not found.');
        return { result: DONE, events: noteEvents(concerned) };
      }),
  );
}

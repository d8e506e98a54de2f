import sql from 'sql-template-tag';
import * as z from 'zod';
import { fields, inputs, normaliseSerial, Refusal, REWORK_STATUSES, STATUSES } from '#rules';
import { commaList } from '#platform/http/comma-list.js';
import { OVERSEERS, STAFF, SUPERVISORS } from '#platform/http/guard.js';
import { pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { Meter, MeterDetail, NamedMeter } from '#platform/http/records.js';
import { setPlannedDate } from '../jobs/dates.js';
import { saveCustomer } from '../jobs/edits.js';
import { customerIn } from '../jobs/rows.js';
import { allocate, assign, correct, transition } from './commands.js';
import { meterDetails } from './details.js';
import { lastHeld, overtakingStep } from './judge.js';
import { selectMeters } from './list.js';
import { ReworkMeter, withSetbacks } from './rework.js';
import { METER_COLUMNS, toNamedMeter } from './rows.js';

const filters = {
  status: commaList(z.enum(STATUSES, 'That is not a status.')),
  serials: commaList(fields.serial),
  search: z.string().max(100).overwrite(normaliseSerial).optional(),
  installerId: fields.id.optional(),
  mapOrgId: fields.id.optional(),
  plannedBefore: fields.day.optional(),
  plannedOn: fields.day.optional(),
  withdrawn: z.stringbool().optional(),
  spare: z.stringbool().optional(),
  undelivered: z.stringbool().optional(),
};
const params = z.object({ serial: fields.serial });
const Changed = z.object({ items: z.array(Meter), nextCursor: z.null() });
const Pin = Meter.pick({ serial: true, status: true }).extend({
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
});

/** What a reader who can no longer see a meter still has of it. */
async function traceOf(reader, { role }, serial) {
  if (role === 'installer')
    return (await lastHeld(reader, serial))
      ? { onceHeld: true, overtakenBy: await overtakingStep(reader, serial) }
      : {};
  const [event] = await reader.query(sql`
    select job_id as "jobId" from status_events where serial = ${serial} and job_id is not null order by version desc limit 1`);
  return event;
}

export default function meterRoutes(app, platform) {
  const { db, cipher } = platform;

  function list(path, item, toItem, columns, always) {
    const schema = { querystring: pageQuery(fields.serial, filters), response: { 200: pageOf(item) } };
    app.get(path, { schema }, async ({ account, query }) => {
      const rows = await selectMeters(db, account, { ...query, ...always, limit: query.limit + 1 }, columns);
      const { items, nextCursor } = toPage(rows, query.limit, ({ serial }) => serial, toItem);
      return { items: items.filter(Boolean), nextCursor };
    });
  }

  list('/meters', NamedMeter, (row) => toNamedMeter(cipher, row));

  const toPin = (row) => {
    const { lat = null, lng, approximate } = customerIn(cipher, row) ?? {};
    return lat === null ? null : { serial: row.serial, status: row.status, lat, lng, approximate };
  };
  list('/pins', Pin, toPin, METER_COLUMNS, { withJob: true });

  app.get(
    '/rework',
    {
      config: OVERSEERS,
      schema: {
        description: 'The failed and rejected meters, each with its reason.',
        querystring: pageQuery(fields.serial, filters).omit({ status: true }),
        response: { 200: pageOf(ReworkMeter) },
      },
    },
    async ({ account, query }) => {
      const rows = await selectMeters(db, account, { ...query, status: REWORK_STATUSES, limit: query.limit + 1 });
      return toPage(
        await withSetbacks(platform, account, rows),
        query.limit,
        ({ serial }) => serial,
        (meter) => meter,
      );
    },
  );

  app.get('/meters/:serial', { schema: { params, response: { 200: MeterDetail } } }, async (request) => {
    const { account, params } = request;
    const [meter] = await meterDetails(platform, account, [params.serial]);
    if (meter) return meter;
    throw new Refusal(
      'not_found',
      'That meter was not found among yours.',
      await traceOf(db.as(account), account, params.serial),
    );
  });

  app.put(
    '/meters/:serial/customer',
    { config: SUPERVISORS, schema: { params, body: inputs.customer, response: { 200: Meter } } },
    (request) => saveCustomer(platform, request.account, request.params.serial, request.body),
  );

  app.post(
    '/meters/:serial/transitions',
    { schema: { params, body: inputs.transition, response: { 200: Meter } } },
    ({ account, params: { serial }, body }) => transition(platform, account, serial, body),
  );

  app.post('/corrections', { schema: { body: inputs.correction, response: { 200: Changed } } }, ({ account, body }) =>
    correct(platform, account, body),
  );

  app.post(
    '/allocations',
    { config: STAFF, schema: { body: inputs.allocation, response: { 200: Changed } } },
    ({ account, body }) => allocate(platform, account, body),
  );

  app.post(
    '/assignments',
    { config: SUPERVISORS, schema: { body: inputs.assignment, response: { 200: Changed } } },
    ({ account, body }) => assign(platform, account, body),
  );

  app.post(
    '/planned-dates',
    { config: SUPERVISORS, schema: { body: inputs.plannedDates, response: { 200: Changed } } },
    ({ account, body }) => setPlannedDate(platform, account, body),
  );
}

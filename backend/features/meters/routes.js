import * as z from 'zod';
import { fields, inputs, LIMITS, normaliseSerial, Refusal, STATUSES } from '#rules';
import { STAFF, SUPERVISORS } from '#platform/http/guard.js';
import { pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { Meter, MeterDetail, NamedMeter } from '#platform/http/records.js';
import { allocate, assign, transition } from './commands.js';
import { saveCustomer } from './customer.js';
import { meterDetails } from './details.js';
import { selectMeters } from './list.js';
import { toNamedMeter } from './rows.js';

const commaList = (item) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item).max(LIMITS.pageSize))
    .optional();

const filters = {
  status: commaList(z.enum(STATUSES, 'That is not a status.')),
  serials: commaList(fields.serial),
  search: z.string().max(100).overwrite(normaliseSerial).optional(),
  installerId: fields.id.optional(),
  mapOrgId: fields.id.optional(),
  plannedBefore: fields.day.optional(),
  undelivered: z.stringbool().optional(),
};
const params = z.object({ serial: fields.serial });
const Changed = z.object({ items: z.array(Meter) });
const Pin = Meter.pick({ serial: true, status: true }).extend({ lat: z.number(), lng: z.number() });

export default function meterRoutes(app, platform) {
  const { db, cipher } = platform;

  function list(path, item, toItem, columns) {
    const schema = { querystring: pageQuery(fields.serial, filters), response: { 200: pageOf(item) } };
    app.get(path, { schema }, async ({ account, query }) => {
      const rows = await selectMeters(db, account, { ...query, limit: query.limit + 1 }, columns);
      const { items, nextCursor } = toPage(rows, query.limit, ({ serial }) => serial, toItem);
      return { items: items.filter(Boolean), nextCursor };
    });
  }

  list('/meters', NamedMeter, (row) => toNamedMeter(cipher, row));

  const toPin = ({ serial, status, customer }) => {
    const { lat = null, lng } = cipher.open('customer', customer) ?? {};
    return lat === null ? null : { serial, status, lat, lng };
  };
  list('/pins', Pin, toPin, 'serial, status, customer');

  app.get('/meters/:serial', { schema: { params, response: { 200: MeterDetail } } }, async (request) => {
    const { account, params } = request;
    const [meter] = await meterDetails(platform, account, [params.serial]);
    if (meter) return meter;
    const [{ since }] = await db.as(account).query('select held_since($1) as since', [params.serial]);
    throw new Refusal('not_found', 'That meter was not found among yours.', since ? { onceHeld: true } : {});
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
}

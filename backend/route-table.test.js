import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { pkcePair } from '#testing/caller.js';
import { announce, chunkHeaders } from '#testing/originals.js';
import { correct, CUSTOMER, install, installForm, move, newPhoto } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const PUBLIC = null;
const [STAFF, SUPERVISORS, INSTALLERS] = [['staff'], ['map_user'], ['installer']];
const OVERSEERS = [...STAFF, ...SUPERVISORS];
const EVERYONE = [...OVERSEERS, ...INSTALLERS];
let routes, secrets;

/** Every route: who may call it, and a well-formed request for something of `installer`'s. */
function describeRoutes({ meter, record, refusedId, spare, waitingId }) {
  const { installer, company } = world;
  const { serial, version: expectedVersion } = meter;
  const { uid, email } = installer;
  const { codeChallenge, codeVerifier } = pkcePair();
  const photo = { id: record.id, position: 1 };
  const page = { limit: 500 };
  const filtered = {
    ...page,
    status: 'in_progress',
    search: serial,
    serials: serial,
    installerId: uid,
    mapOrgId: company.id,
  };
  const location = { lat: 6, lng: 3, accuracyM: 5, at: meter.updatedAt };
  const authorize = {
    redirect_uri: 'metertracker://signed-in',
    state: 'x',
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  };
  const setup = { token: 'x', utilityName: 'Other', displayName: 'Other', email, timeZone: 'UTC' };
  const pages = ['/', '/app', '/events', '/health', '/openapi.json', '/settings', '/setup'];
  return {
    ...Object.fromEntries(pages.map((path) => [`GET ${path}`, [PUBLIC]])),
    'GET /app/*': [PUBLIC, { params: { '*': 'assets/x' } }],
    'GET /pages/:file': [PUBLIC, { params: { file: 'page.css' } }],
    'POST /setup': [PUBLIC, { body: setup }],
    'GET /auth/authorize': [PUBLIC, { query: authorize }],
    'POST /auth/code': [PUBLIC, { body: { email, codeChallenge } }],
    'POST /auth/check': [PUBLIC, { body: { email, code: '1', codeChallenge } }],
    'POST /auth/login': [PUBLIC, { body: { email, code: '1', codeVerifier } }],
    'POST /auth/refresh': [PUBLIC, { body: { refreshToken: 'x' } }],
    'POST /auth/logout': [PUBLIC, { body: { refreshToken: 'x' } }],
    'POST /writes/settle': [EVERYONE, { body: { key: 'x' } }],
    'GET /me': [EVERYONE],
    'PATCH /me': [EVERYONE, { body: { notifyEnabled: true, pushToken: 'x', phone: '0800 555' } }],
    'GET /users': [OVERSEERS, { query: page }],
    'POST /users': [
      OVERSEERS,
      { body: { displayName: 'New', email: 'new@people.example', role: 'installer', orgId: company.id } },
    ],
    'PATCH /users/:uid': [OVERSEERS, { params: { uid }, body: { phone: '0800 555' } }],
    'DELETE /users/:uid': [OVERSEERS, { params: { uid } }],
    'POST /users/:uid/sign-out': [OVERSEERS, { params: { uid: spare.uid } }],
    'GET /organisations': [OVERSEERS, { query: page }],
    'POST /organisations': [STAFF, { body: { name: 'New' } }],
    'PATCH /organisations/:id': [STAFF, { params: { id: company.id }, body: { name: 'Renamed' } }],
    'PUT /organisations/:id/working-hours': [
      OVERSEERS,
      { params: { id: company.id }, body: { days: [1, 6], from: '07:00', to: '15:00' } },
    ],
    'GET /batches': [STAFF, { query: page }],
    'POST /batches': [STAFF, { body: { manufacturer: 'V', reference: '1', model: 'V', serials: ['NEW0001'] } }],
    'POST /batches/check': [STAFF, { body: { serials: ['NEW0001'] } }],
    'POST /allocations': [STAFF, { body: { serials: [serial], mapOrgId: company.id } }],
    'POST /assignments': [
      SUPERVISORS,
      { body: { installerId: world.rivalInstaller.uid, meters: [{ serial, expectedVersion }] } },
    ],
    'POST /planned-dates': [
      SUPERVISORS,
      { body: { plannedDate: '2031-01-02', meters: [{ serial, expectedRevision: meter.revision }] } },
    ],
    'GET /rework': [OVERSEERS, { query: { ...page, mapOrgId: company.id, plannedOn: '2031-01-01' } }],
    'GET /meters': [EVERYONE, { query: filtered }],
    'GET /pins': [EVERYONE, { query: { ...page, plannedBefore: '2099-01-01', undelivered: false } }],
    'GET /meters/:serial': [EVERYONE, { params: { serial } }],
    'PUT /meters/:serial/customer': [
      SUPERVISORS,
      {
        params: { serial },
        body: {
          ...CUSTOMER,
          plannedDate: '2031-01-01',
          note: 'x',
          phone: '0800 555',
          expectedRevision: meter.revision,
        },
      },
    ],
    'POST /meters/:serial/transitions': [
      EVERYONE,
      {
        params: { serial },
        body: { to: 'failed', expectedVersion, reason: 'other', note: 'x', location, queuedInstallAt: location.at },
      },
    ],
    'POST /corrections': [
      EVERYONE,
      {
        body: {
          kind: 'withdraw',
          reason: 'x',
          meters: [{ serial, expectedVersion }],
          replacement: 'NEW0001',
          jobId: waitingId,
          cancelJob: false,
          seenRevision: 1,
          capturedAt: location.at,
        },
      },
    ],
    'POST /meters/:serial/amendments': [
      INSTALLERS,
      {
        params: { serial: record.meterSerial },
        body: { expectedVersion: record.meter.version, reading: 1, sealNo: 'x', accountNo: 'x', seenRevision: 1 },
      },
    ],
    'POST /installations': [
      INSTALLERS,
      { record: { reading: 1, sealNo: 'x', lat: 6, capturedAt: location.at, mocked: false }, meter },
    ],
    'GET /installations/:id/photos/:position': [EVERYONE, { params: photo, query: { preview: true } }],
    'OPTIONS /installations/:id/originals/:position': [PUBLIC, { params: photo }],
    'PATCH /installations/:id/originals/:position': [EVERYONE, { params: photo, headers: chunkHeaders(0) }],
    'GET /jobs': [SUPERVISORS, { query: { ...page, cancelled: false } }],
    'GET /jobs/:id': [OVERSEERS, { params: { id: waitingId } }],
    'PUT /jobs/:id': [
      SUPERVISORS,
      { params: { id: waitingId }, body: { ...CUSTOMER, area: 'x', expectedRevision: 1 } },
    ],
    'PATCH /jobs/:id': [SUPERVISORS, { params: { id: waitingId }, body: { cancelled: true } }],
    'POST /jobs/on-account': [SUPERVISORS, { body: { accountNo: CUSTOMER.accountNo, jobId: waitingId } }],
    'POST /jobs/sync': [INSTALLERS, { body: { held: [['NEW0001', 1]] } }],
    'POST /jobs/report': [
      INSTALLERS,
      { body: { unsent: 1, stored: [[serial, meter.revision]], place: { serial, location } } },
    ],
    'GET /installers': [OVERSEERS, { query: { ...page, mapOrgId: company.id } }],
    'GET /installers/:uid': [OVERSEERS, { params: { uid }, query: { days: 7 } }],
    'GET /installers/:uid/activity': [OVERSEERS, { params: { uid }, query: page }],
    'GET /installers/:uid/days/:day': [OVERSEERS, { params: { uid, day: meter.updatedAt.slice(0, 10) } }],
    'GET /me/record': [INSTALLERS, { query: { days: 7 } }],
    'GET /installers/:uid/work.xlsx': [OVERSEERS, { params: { uid }, query: { days: 7 } }],
    'PUT /installers/:uid/handled/:kind': [
      SUPERVISORS,
      { params: { uid, kind: 'idle' }, body: { level: 1, until: new Date(Date.now() + 3_600_000).toISOString() } },
    ],
    'DELETE /installers/:uid/handled/:kind': [SUPERVISORS, { params: { uid, kind: 'idle' } }],
    'POST /refused-records/:id/checked': [OVERSEERS, { params: { id: refusedId } }],
    'GET /dashboard': [OVERSEERS],
    'GET /notifications': [EVERYONE, { query: page }],
    'GET /notifications/lines': [EVERYONE, { query: page }],
    'GET /notifications/:id': [EVERYONE, { params: { id: 1 } }],
    'GET /notifications/unread': [EVERYONE],
    'POST /notifications/read-all': [EVERYONE, { body: { upTo: 1 } }],
    'POST /notifications/:id/read': [EVERYONE, { params: { id: 1 } }],
    'GET /towns': [EVERYONE, { query: { south: 6, north: 7, west: 3, east: 4 } }],
    'POST /geocode': [OVERSEERS, { body: { address: '1 Nowhere Lane' } }],
  };
}

const realRoutes = () => [...world.backend.switchboard.routes.keys()].filter((name) => !name.startsWith('HEAD'));
const guardedRoutes = () => realRoutes().filter((name) => routes[name][0] !== PUBLIC);
const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

async function send(user, name, { params, query = {}, body, record, meter, headers } = routes[name][1] ?? {}) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (star, key) => encodeURIComponent(asText(params[key ?? star])));
  const search = new URLSearchParams(Object.entries(query).map(([key, value]) => [key, asText(value)]));
  return user.call(method, `${path}?${search}`, meter ? await installForm(meter, record) : body, headers);
}

beforeAll(async () => {
  const { installer, supervisor, meterIn, join, company } = world;
  const record = await announce(installer, await meterIn('in_progress'), [await newPhoto()]);
  const taken = await meterIn('in_progress');
  const spare = await join('Third Hand', 'installer', company.id);
  await move(supervisor, taken, 'assigned', { installerId: spare.uid });
  await refusalOf(install(installer, taken));
  const [refused] = (await supervisor.get(`/installers/${installer.uid}`)).refusedRecords;
  const meter = await meterIn('in_progress', { customer: { plannedDate: '2031-01-01' } });
  const released = await meterIn('allocated');
  await correct(supervisor, 'release', released);
  routes = describeRoutes({ meter, record, refusedId: refused.id, spare, waitingId: released.jobId });
  const { uid, displayName, email } = installer;
  secrets = [uid, displayName, email, meter.serial, record.meterSerial, ...Object.values(CUSTOMER).map(String)];
});

test('every route is accounted for here, and described at /openapi.json unless it is a page', async () => {
  expect(realRoutes().filter((name) => !routes[name])).toEqual([]);
  const { paths } = await world.anyone.get('/openapi.json');
  for (const [method, path] of guardedRoutes().map((name) => name.split(' ')))
    expect(paths[path.replace(/:(\w+)/g, '{$1}')], path).toHaveProperty(method.toLowerCase());
});

test('every route but the public ones refuses a caller with no token, or with another role', async () => {
  for (const name of guardedRoutes()) {
    expect(await send(world.anyone, name), name).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
    for (const user of [world.staff, world.supervisor, world.installer].filter(
      ({ role }) => !routes[name][0].includes(role),
    ))
      expect((await send(user, name)).status, `${user.role} ${name}`).toBe(403);
  }
});

test.each(['rivalSupervisor', 'rivalInstaller', 'colleague'])(
  'no route gives %s the installer’s data, or changes it',
  async (who) => {
    const { staff, supervisor, installer } = world;
    const state = () =>
      Promise.all([staff.get('/meters'), staff.get(`/installers/${installer.uid}`), supervisor.get('/jobs')]);
    const before = await state();
    for (const name of guardedRoutes()) {
      const request = routes[name][1] ?? {};
      for (const query of [request.query, {}]) {
        const { status, body } = await send(world[who], name, { ...request, query });
        // A refusal may repeat the serials that were asked for.
        const shown = JSON.stringify({ ...body, serials: undefined });
        expect(
          secrets.filter((secret) => shown.includes(secret)),
          name,
        ).toEqual([]);
        if (request.params && !name.includes('notifications')) expect([403, 404], name).toContain(status);
      }
    }
    expect(await state()).toEqual(before);
  },
);

const AWKWARD = [
  ...['', ' ', '\0', 'a\0b', '\ud800', "'; --", '%', '../..', 'constructor', '__proto__', 'x'.repeat(3000)],
  ...['0000-01-01', '2031-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1e400', 'assets/\0'],
  ...[undefined, null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [null], [[]], {}, { toString: 1, length: 1e9 }],
];
const junk = fc.oneof({ arbitrary: fc.constantFrom(...AWKWARD), weight: 4 }, fc.jsonValue({ maxDepth: 2 }));

/** The paths to every value within a request. */
const pathsIn = (value, path) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

function withValue(request, path, value) {
  const copy = structuredClone(request);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
  return copy;
}

test('no malformed body, query or parameter gives a 500', async () => {
  for (const name of realRoutes().filter((name) => routes[name][1])) {
    const [roles, request] = routes[name];
    const callers = { staff: world.staff, map_user: world.supervisor, installer: world.installer };
    const { meter, headers, ...parts } = request;
    const paths = pathsIn(parts, []).filter((path) => path.length > 1 || path[0] === 'body');
    if (request.query) paths.push(['query', 'cursor']);
    const neverFaults = fc.asyncProperty(fc.constantFrom(...paths), junk, async (path, value) => {
      const { status, body } = await send(
        callers[roles?.at(-1)] ?? world.anyone,
        name,
        withValue(request, path, value),
      );
      expect(status, name).toBeLessThan(500);
      if (status >= 400) expect(body, name).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    });
    await fc.assert(neverFaults, { seed: 20270106, numRuns: 12 * paths.length, endOnFailure: true });
  }
});

test.each([
  ['application/json', '{"name":'],
  ['application/json', ''],
  ['application/json', '{"__proto__":{}}'],
  ['text/plain', 'words'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\ncut'],
])('a body of type %s that reads %j is refused', async (type, body) => {
  for (const path of ['/jobs/report', '/installations']) {
    const headers = { 'content-type': type, authorization: `Bearer ${world.installer.accessToken}` };
    const response = await fetch(world.backend.url + path, { method: 'POST', headers, body });
    expect([response.status, (await response.json()).code], path).toEqual([422, 'invalid_input']);
  }
});

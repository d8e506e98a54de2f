// Writes a release's fixture: `npm run fixtures`, or `npm run fixtures -- FOLDER` for the release checked out there.
// Once the release is out, its fixture must never change.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { STATUSES } from '#rules';
import { launch, listening } from '#testing/launch.js';
import { fixtureOf, senderTo } from '#testing/recording.js';
import { CUSTOMER, install, installForm, move, newPhoto, startRollout } from '#testing/rollout.js';
import { FIXTURE_KEY } from '#testing/stored-formats.js';

let customers = 0;
const newCustomer = () => ({
  name: `Sample Adébáyọ̀ ${(customers += 1)}`,
  accountNo: `0042/${customers}`,
  address: `${customers} Lantern Close, Ikeja`,
  note: `Ask at gate ${customers}.\nMind the dog.`,
  plannedDate: `2026-03-${String(customers).padStart(2, '0')}`,
});

/** Requests as a phone's queue makes them: a start, and then an install or a failure. */
async function visit({ email: who }, meter, outcome) {
  const action = (url, body, photos) => ({ who, method: 'POST', path: url, body, photos, key: randomUUID() });
  const capturedAt = new Date().toISOString();
  const location = { lat: CUSTOMER.lat, lng: CUSTOMER.lng, accuracyM: 8 };
  const step = (body) => action(`/meters/${meter.serial}/transitions`, { capturedAt, location, ...body });
  const start = { to: 'in_progress', expectedVersion: meter.version };
  const expectedVersion = meter.version + 1;
  if (outcome === 'failed')
    return [step(start), step({ to: 'failed', expectedVersion, reason: 'other', note: 'The road is flooded.' })];
  const record = JSON.parse((await installForm(meter, { expectedVersion, capturedAt })).get('record'));
  const photos = [await newPhoto(8, 8), await newPhoto(8, 8)].map((bytes) => bytes.toString('base64'));
  return [step({ ...start, queuedInstallAt: capturedAt }), action('/installations', record, photos)];
}

/** Leaves meters in every state that there is. Gives the visits that are `sent` next, and those that stay `queued`. */
async function play({ staff, supervisor, installer, colleague, rivalSupervisor, rivalInstaller, register, meterIn }) {
  const job = (status, options) => meterIn(status, { customer: newCustomer(), ...options });
  const handOver = (meter) => move(supervisor, meter, 'assigned', { installerId: colleague.uid });
  for (const status of STATUSES) await job(status);
  await job('failed', { supervisor: rivalSupervisor, installer: rivalInstaller });
  await meterIn('allocated', { customer: { lat: null, lng: null } });
  await staff.post('/allocations', { serials: await register(1), mapOrgId: supervisor.orgId });
  await install(colleague, await move(colleague, await handOver(await job('rejected')), 'in_progress'));

  async function visits() {
    const [edited, failing, lost] = [await job('assigned'), await job('assigned'), await job('assigned')];
    const requests = [
      ...(await visit(installer, edited, 'installed')),
      ...(await visit(installer, failing, 'failed')),
      (await visit(installer, lost, 'installed'))[0],
    ];
    await supervisor.put(`/meters/${edited.serial}/customer`, { ...edited.customer, note: 'Use the side gate.' });
    await handOver(lost);
    return requests;
  }
  return { sent: await visits(), queued: await visits() };
}

/** What a user can read that does not depend on the day. */
async function readsOf(user, { installer, colleague }) {
  const paths = ['/meters', '/pins', '/notifications'];
  for (const { serial } of (await user.get('/meters')).items) {
    const { installations } = await user.get(`/meters/${serial}`);
    paths.push(`/meters/${serial}`, ...installations.flatMap(({ photoUrls }) => photoUrls));
  }
  if (user.role === 'staff')
    paths.push('/batches', '/users', ...[installer, colleague].map(({ uid }) => `/installers/${uid}/activity`));
  return paths.map((url) => ({ who: user.email, method: 'GET', path: url }));
}

const checkout = path.resolve(process.argv[2] ?? path.join(import.meta.dirname, '..'));
const { version } = JSON.parse(fs.readFileSync(path.join(checkout, 'package.json')));
const { backup, recording } = fixtureOf(version);
if (fs.existsSync(backup)) throw new Error(`Release ${version} has its fixture already.`);

const settings = {
  DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-fixture-')),
  ENCRYPTION_KEY: FIXTURE_KEY,
  PORT: '0',
};
const run = (...args) => launch(args, settings, { cli: path.join(checkout, 'backend/cli.js') });

async function withServer(work) {
  const server = await listening(run('start'));
  const send = senderTo(server);
  async function answered(requests) {
    for (const request of requests) request.reply = await send(request);
    return requests;
  }
  return work(answered, server).finally(server.stop);
}

const requests = await withServer(async (answered, server) => {
  const rollout = await startRollout(server);
  const { sent, queued } = await play(rollout);
  await answered(sent);
  const readers = ['staff', 'supervisor', 'installer', 'colleague', 'rivalSupervisor'].map((name) => rollout[name]);
  const reads = await Promise.all(readers.map((user) => readsOf(user, rollout)));
  return { reads: await answered(reads.flat()), sent, queued };
});
fs.mkdirSync(path.dirname(backup), { recursive: true });
const { code, output } = await run('backup', backup).ended;
if (code) throw new Error(output);
await withServer((answered) => answered(requests.queued));
fs.writeFileSync(recording, `${JSON.stringify(requests).replaceAll('{"who":', '\n{"who":')}\n`);
fs.rmSync(settings.DATA_DIR, { recursive: true });
console.log(`Wrote ${path.relative('.', path.dirname(backup))}.`);

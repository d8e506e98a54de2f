import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { everyStatus, MINUTE } from '#rules';
import { caller } from '#testing/caller.js';
import { createDatabase, startCluster } from '#testing/cluster.js';
import { newInstallation } from '#testing/installation.js';
import { announce, offsetOf, sendChunk, sendRest, uploadPath } from '#testing/originals.js';
import { CUSTOMER, move, newPhoto, startRollout } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';

const KILLS = Number(process.env.TEST_KILLS ?? 3);
const WRITERS = 6;
const CHUNK_BYTES = 8000;

const AT_ODDS_WITH_HISTORY = `
  select serial from meters m
    left join lateral (select * from status_events where serial = m.serial order by version desc limit 1) e using (serial)
  where m.status <> coalesce(e.to_status, 'registered') or m.version <> coalesce(e.version, 1)
    or m.installer_id is distinct from e.installer_id
    or m.version - 1 <> (select count(*) from status_events where serial = m.serial)
    or (m.status in ('installed', 'verified')) <> exists (select from installations where serial = m.serial)
    or (m.status = 'verified') <> exists (select from installations where serial = m.serial and review_status = 'verified')
    or (m.status in ('installed', 'verified')) <> exists (select from notifications where meter_serial = m.serial and type = 'installed')
  union all
  select serial from installations i where photo_count <> (select count(*) from photos where installation_id = i.id)`;

/** Installs, and sends the original in chunks. `uploads` gets the record, and how many bytes were acknowledged. */
async function installInChunks(installer, meter, uploads) {
  const photo = await newPhoto(200, 150);
  const upload = { photo, record: await announce(installer, meter, [photo]), reached: 0 };
  uploads.push(upload);
  while (upload.reached < photo.length) {
    const chunk = photo.subarray(upload.reached, upload.reached + CHUNK_BYTES);
    await sendChunk(installer, uploadPath(upload.record), upload.reached, chunk);
    upload.reached += chunk.length;
  }
  return upload.record.meter;
}

/** Takes new meters from batch to verified until the server is gone, noting each step that it acknowledged. */
async function write({ staff, supervisor, installer, register }, acknowledged, uploads) {
  const steps = {
    allocated: ({ serial }) => staff.post('/allocations', { serials: [serial], mapOrgId: supervisor.orgId }),
    customer: ({ serial }) => supervisor.put(`/meters/${serial}/customer`, CUSTOMER),
    assigned: (meter) => move(supervisor, meter, 'assigned', { installerId: installer.uid }),
    in_progress: (meter) => move(installer, meter, 'in_progress'),
    installed: (meter) => installInChunks(installer, meter, uploads),
    verified: (meter) => move(staff, meter, 'verified'),
  };
  try {
    for (;;) {
      const [serial] = await register(1);
      acknowledged.push(`${serial} registered`);
      let meter = { serial };
      for (const [name, step] of Object.entries(steps)) {
        meter = { ...meter, ...(await step(meter)) };
        acknowledged.push(`${serial} ${name}`);
      }
    }
  } catch (error) {
    if (error.status) throw error;
  }
}

const STORED = `
  select serial || ' registered' as step from meters
  union all select serial || ' customer' from meters where job_id is not null
  union all select serial || ' ' || to_status from status_events`;

test(
  `${KILLS} kills during writes lose nothing acknowledged, and leave every meter true to its history`,
  async ({ annotate }) => {
    const installation = await newInstallation({ ACCESS_TOKEN_SECONDS: '86400' });
    let server = await installation.start();
    const rollout = await startRollout(server);
    const acknowledged = [];
    const uploads = [];

    for (let kill = 0; kill < KILLS; kill += 1) {
      const enough = acknowledged.length + randomInt(40, 120);
      const writing = Promise.all(Array.from({ length: WRITERS }, () => write(rollout, acknowledged, uploads)));
      await Promise.race([writing, expect.poll(() => acknowledged.length).toBeGreaterThan(enough)]);
      await sleep(randomInt(20));
      await server.stop('SIGKILL');
      await writing;
      server = await installation.start();
    }

    for (const { photo, record, reached } of uploads) {
      expect(await offsetOf(rollout.installer, uploadPath(record))).toBeGreaterThanOrEqual(reached);
      await sendRest(rollout.installer, uploadPath(record), photo);
      expect(photo.equals(await rollout.staff.get(record.photoUrls[0]))).toBe(true);
      expect(await rollout.staff.get(`${record.photoUrls[0]}?preview=true`)).toEqual(record.previews[0]);
    }
    const { counts } = await rollout.staff.get('/dashboard');
    await server.stop();
    const stored = new Set((await installation.sql(STORED)).map(({ step }) => step));
    expect(acknowledged.filter((step) => !stored.has(step))).toEqual([]);
    expect(await installation.sql(AT_ODDS_WITH_HISTORY)).toEqual([]);
    const counted = await installation.sql('select status, count(*)::int from meters group by 1');
    expect(counts).toEqual(everyStatus(Object.fromEntries(counted.map(({ status, count }) => [status, count]))));
    await annotate(`${acknowledged.length} acknowledged actions`);
  },
  (KILLS + 2) * MINUTE,
);

test.runIf(onPostgres).each(['fast', 'immediate'])('the server rides out a database restart (%s)', async (mode) => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const server = await (await newInstallation({ DATABASE_URL: await createDatabase(cluster.adminUrl) })).start();
  const { staff, installer, meterIn } = await startRollout(server);
  const meter = await meterIn('assigned');
  const watching = await staff.listen();
  const health = async () => (await caller(server.url).call('GET', '/health')).status;

  cluster.halt(mode);
  const meanwhile = [await health(), await move(installer, meter, 'in_progress').catch(({ status }) => status)];
  cluster.start();
  expect(meanwhile).toEqual([503, 503]);

  await expect.poll(health).toBe(200);
  await move(installer, meter, 'in_progress');
  await expect.poll(() => watching.ofType('meter.updated')).toMatchObject([{ status: 'in_progress' }]);
  expect(watching.ofType('resync')).not.toEqual([]);
});

import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '#rules';
import { signIn } from '#testing/caller.js';
import { newInstallation } from '#testing/installation.js';
import { announce, sendRest, uploadPath } from '#testing/originals.js';
import { fixtureOf, recordedReleases, senderTo } from '#testing/recording.js';
import { install, move, reread } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';
import { AT_ODDS_WITH_JOBS, FIXTURE_KEY } from '#testing/stored-formats.js';
import { loadBackup } from '../../features/backup/restore.js';
import { JOBS_PER_BATCH } from '../../features/jobs/index-keys.js';
import { readConfig } from '../config.js';
import { appliedMigrations } from './migrate.js';

const SLOW = 5 * MINUTE;
// An upgrade raises each meter's revision, so that phones fetch their jobs again.
const RAISED = ['revision'];
// What a write takes from the clock or from chance.
const NEW_EACH_TIME = [...RAISED, 'id', 'photoUrls', 'updatedAt', 'deliveredAt', 'syncedAt'];

const recordingOf = (release) => JSON.parse(fs.readFileSync(fixtureOf(release).recording));

const killedAfter = (statement, times = 1) => ({
  NODE_OPTIONS: `--import ${new URL('../../testing/kill-after.js', import.meta.url)}`,
  KILL_AFTER: statement,
  KILL_AFTER_TIMES: String(times),
});

/** An installation whose database is as `release` left it. */
async function databaseOf(release) {
  const installation = await newInstallation({ ENCRYPTION_KEY: FIXTURE_KEY });
  await loadBackup(readConfig(installation.env), fixtureOf(release).backup);
  return installation;
}

async function restoredFrom(release) {
  const installation = await newInstallation({ ENCRYPTION_KEY: FIXTURE_KEY });
  expect(await installation.run(['restore', fixtureOf(release).backup])).toMatchObject({ code: 0 });
  return installation;
}

/** A reply may have more fields than the recorded one. */
async function expectAsRecorded(send, requests, ignored = []) {
  for (const request of requests) {
    const expected = JSON.parse(JSON.stringify(request.reply), (key, value) =>
      ignored.includes(key) ? undefined : value,
    );
    expect.soft(await send(request), `${request.who}: ${request.path}`).toMatchObject(expected);
  }
}

describe.each(recordedReleases())('from release %s', (release) => {
  const { reads, sent, queued } = recordingOf(release);

  test.each([
    ['database', databaseOf],
    ['backup', restoredFrom],
  ])(
    'a %s reads as it did, gives a repeated write its first reply, and takes queued work as that release did',
    async (kind, open) => {
      const installation = await open(release);
      // The fixture's keys would expire one day.
      await installation.sql('update idempotency_keys set created_at = now()');
      const send = senderTo(await installation.start());

      await expectAsRecorded(send, sent);
      await expectAsRecorded(send, reads, RAISED);
      await expectAsRecorded(send, queued, NEW_EACH_TIME);
    },
    SLOW,
  );
});

describe('the upgrade that makes customers into jobs', () => {
  const CUSTOMERS =
    'select serial, customer as details, planned_date from meters where customer is not null order by 1';
  const REVISIONS = 'select serial, details, planned_date from job_revisions order by 1';
  const digestOf = (rows) => `select count(*)::int, md5(string_agg(one::text, '')) from (${rows}) one`;

  /** Has enough customers for three batches of indexing. */
  async function largerDatabase() {
    const installation = await databaseOf('0.1.0');
    await installation.sql(`
      insert into meters (serial, batch_id, model, status, map_org_id, customer, planned_date, updated_at)
      select '0500' || n, batch_id, model, status, map_org_id, customer, planned_date + n % 9, updated_at
      from generate_series(1, ${2 * JOBS_PER_BATCH}) n,
        (select * from meters where status = 'allocated' and planned_date is not null limit 1) model`);
    const customers = await installation.sql(digestOf(CUSTOMERS));
    async function expectWhole() {
      expect(await installation.sql(digestOf(REVISIONS))).toEqual(customers);
      expect(await installation.sql(AT_ODDS_WITH_JOBS)).toEqual([]);
    }
    return { ...installation, jobs: customers[0].count, expectWhole };
  }

  test(
    'gives each customer a job that has its history, is found by its account, and can be edited and corrected',
    async () => {
      const installation = await databaseOf('0.1.0');
      const onPhone = await installation.sql('select serial, revision from meters');
      const server = await installation.start();
      const supervisor = await signIn(server, 'musa.foreman@people.example');
      const { items: meters } = await supervisor.get('/meters');
      expect(meters.map(({ jobId }) => jobId !== null)).toEqual(meters.map(({ customer }) => customer !== null));

      for (const { serial, jobId, customer, note, plannedDate } of meters.filter((meter) => meter.customer)) {
        const { history, installations } = await supervisor.get(`/meters/${serial}`);
        const story = { history: history.slice(1), installations, edits: [] };
        expect(await supervisor.get(`/jobs/${jobId}`)).toMatchObject({ serial, customer, note, plannedDate, ...story });
        expect((await supervisor.post('/jobs/on-account', customer)).items).toEqual([{ isOurs: true, serial }]);
      }

      const colleague = await signIn(server, 'jide.joiner@people.example');
      const { changed } = await colleague.post('/jobs/sync', { held: onPhone.map(Object.values) });
      expect(changed.map(({ refusedRecords }) => refusedRecords.length)).toEqual([1, 0]);

      const { serial, jobId, customer, note, plannedDate, version } = meters.find(({ status }) => status === 'failed');
      const { revision: expectedRevision } = onPhone.find((meter) => meter.serial === serial);
      const name = 'Sample Newcomer';
      await supervisor.put(`/meters/${serial}/customer`, { ...customer, note, plannedDate, name, expectedRevision });
      await supervisor.post('/corrections', {
        kind: 'withdraw',
        reason: 'Cracked.',
        meters: [{ serial, expectedVersion: version }],
      });
      const job = await supervisor.get(`/jobs/${jobId}`);
      expect(job).toMatchObject({ serial: null, customer: { name }, note, plannedDate });
      expect(job.edits.map(({ changes }) => changes)).toEqual([{ name: { from: customer.name, to: name } }]);
      expect(job.history.find(({ to }) => to === 'failed').customer.name).toBe(customer.name);
    },
    SLOW,
  );

  test(
    'is undone by a kill before its commit, and goes on after a later one',
    async () => {
      const { run, start, asOwner, sql, jobs, expectWhole } = await largerDatabase();
      const state = async () => [
        await asOwner(appliedMigrations),
        await sql(digestOf('select * from meters order by 1')),
      ];
      async function killAfter(statement) {
        const { code, output } = await run(['start'], killedAfter(statement));
        expect(code, output).toBeNull();
        return output;
      }

      const before = await state();
      expect(await killAfter('rename customer to job_id')).toMatch(/step 4 of \d+: meters point to jobs\n$/);
      expect(await killAfter('drop function job_of_serial')).toMatch(/step 1 of .*records point to jobs\n$/s);
      expect(await state()).toEqual(before);

      expect(await killAfter('COMMIT')).toMatch(/step 1 of .*step (\d+) of \1:/s);
      expect(await killAfter('comment on table migrations')).toBe('');
      const indexing = (count) => `Indexing jobs: 0 of ${count.toLocaleString('en')}\n`;
      expect(await killAfter('set account_hash = found.hash')).toBe(indexing(jobs));
      const server = await start();
      expect(server.output()).toContain(indexing(jobs - JOBS_PER_BATCH));
      await server.stop();
      await expectWhole();
    },
    SLOW,
  );

  test.runIf(onPostgres)(
    'runs once for processes that start together',
    async () => {
      const { start, expectWhole } = await largerDatabase();
      const servers = await Promise.all([1, 2, 3].map(() => start({ PORT: '0' })));
      expect(servers.filter((server) => server.output().includes('step 1 of'))).toHaveLength(1);
      await expectWhole();
    },
    SLOW,
  );
});

describe('the photos of release 0.1.0', () => {
  test(
    'are known again, in a whole photo and in an original that arrives later',
    async () => {
      const installation = await databaseOf('0.1.0');
      const [{ id }] = await installation.sql('select installation_id as id from photos limit 1');
      const server = await installation.start();
      const staff = await signIn(server, 'sade@utility.example');
      const photo = await staff.get(`/installations/${id}/photos/1`);
      const installer = await signIn(server, 'ife.fitter@people.example');
      const { items } = await installer.get('/meters?status=assigned,in_progress');
      const [first, second] = await Promise.all(
        items.map((meter) => (meter.status === 'assigned' ? move(installer, meter, 'in_progress') : meter)),
      );

      await sendRest(installer, uploadPath(await announce(installer, first, [photo])), photo);
      expect((await reread(staff, first)).installations.at(-1).flags).toContain('photo_reused');
      await server.stop();
      await installation.sql('delete from photos where digest_hash is not null');
      await installation.start();
      expect((await install(installer, second, {}, [photo])).flags).toContain('photo_reused');
    },
    SLOW,
  );

  test.skipIf(onPostgres)(
    'move to files through a kill, and the database gives their space back',
    async () => {
      const { run, start, sql, photoFiles } = await databaseOf('0.1.0');
      await sql(`
        insert into photos select installation_id, n, content_hash, content_type, repeat(md5(n::text), 10000)::bytea
        from generate_series(4, 40) n, (select * from photos limit 1) model`);
      const digests = (rows) => rows.map(({ md5 }) => md5).sort();
      const before = digests(await sql('select md5(content) from photos'));

      const killed = await run(['start'], killedAfter('from photo_contents where id >', 3));
      expect(killed).toEqual({ code: null, output: expect.stringContaining(`Moving photos: 0 of ${before.length}`) });
      expect(photoFiles()).toHaveLength(20);
      await (await start()).stop();
      expect(digests(photoFiles())).toEqual(before);
      const [{ bytes }] = await sql(`select pg_total_relation_size('photo_contents')::int as bytes`);
      expect(bytes).toBeLessThan(50_000);
    },
    SLOW,
  );
});

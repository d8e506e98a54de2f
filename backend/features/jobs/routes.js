import sql, { empty } from 'sql-template-tag';
import * as z from 'zod';
import { fields, inputs, Refusal } from '#rules';
import { jobsOnAccount } from '#routines';
import { OVERSEERS, SUPERVISORS } from '#platform/http/guard.js';
import { pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { Job, JobDetail } from '#platform/http/records.js';
import { toInstallation } from '../installations/rows.js';
import { asEdits, eventsOn, installationsOn, refusedRecordsOn } from '../meters/details.js';
import { toStatusEvent } from '../meters/rows.js';
import { nameIn, personOf } from '../users/profiles.js';
import { saveWaitingJob, setCancelled } from './edits.js';
import { revisionsOf } from './revisions.js';
import { accountHash, JOBS, toJob } from './rows.js';

const params = z.object({ id: fields.id });
const OtherJobs = z.object({ items: z.array(z.object({ isOurs: z.boolean(), serial: z.string().nullable() })) });

async function jobDetail({ db, cipher }, account, id) {
  const reader = db.as(account);
  const [row] = await reader.query(
    sql`select job.*, ${personOf('job.cancelled_by')} as canceller from (${JOBS} where j.id = ${id}) job`,
  );
  if (!row) throw new Refusal('not_found', 'That job was not found.');
  const serials = [row.serial, ...row.past_serials];
  const [events, installations, revisions, refusedRecords] = await Promise.all([
    eventsOn(reader, serials),
    installationsOn(reader, serials),
    revisionsOf(cipher, reader, [id]),
    refusedRecordsOn(reader, [], [id]),
  ]);
  const its = (rows, time) => rows.filter((one) => one.job_id === id).sort((a, b) => a[time].localeCompare(b[time]));
  return {
    ...toJob(cipher, row),
    cancelledByName: nameIn(cipher, row.canceller),
    history: its(events, 'at').map((event) => toStatusEvent(cipher, event)),
    installations: its(installations, 'synced_at').map((record) => toInstallation(cipher, record)),
    edits: asEdits(revisions),
    refusedRecords,
  };
}

/** Jobs apart from their meters. One that has a meter is edited through it. */
export default function jobRoutes(app, platform) {
  const { db, cipher } = platform;

  const querystring = pageQuery(fields.id, { cancelled: z.stringbool().default(false) });
  app.get(
    '/jobs',
    {
      config: SUPERVISORS,
      schema: {
        description: 'The jobs that wait for a meter, oldest first.',
        querystring,
        response: { 200: pageOf(Job) },
      },
    },
    async ({ account, query: { limit, cursor, cancelled } }) => {
      const after = cursor
        ? sql`and (j.created_at, j.id) > ((select created_at from jobs where id = ${cursor}), ${cursor}::uuid)`
        : empty;
      const rows = await db.as(account).query(sql`
        ${JOBS} where j.serial is null and (cancelled_at is not null) = ${cancelled} ${after} order by j.created_at, j.id limit ${limit + 1}`);
      return toPage(
        rows,
        limit,
        ({ id }) => id,
        (row) => toJob(cipher, row),
      );
    },
  );

  app.get('/jobs/:id', { config: OVERSEERS, schema: { params, response: { 200: JobDetail } } }, (request) =>
    jobDetail(platform, request.account, request.params.id),
  );

  const change = (body) => ({ config: SUPERVISORS, schema: { params, body, response: { 200: Job } } });

  app.put('/jobs/:id', change(inputs.customer), ({ account, params: { id }, body }) =>
    saveWaitingJob(platform, account, id, body),
  );

  app.patch('/jobs/:id', change(z.object({ cancelled: z.boolean() })), ({ account, params: { id }, body }) =>
    setCancelled(platform, account, id, body.cancelled),
  );

  app.post(
    '/jobs/on-account',
    {
      config: SUPERVISORS,
      schema: {
        description: 'The other open or fitted jobs on an account.',
        body: inputs.accountCheck,
        response: { 200: OtherJobs },
      },
    },
    async ({ account, body }) => {
      const others = jobsOnAccount.call({ account: accountHash(cipher, body.accountNo), own_job: body.jobId });
      return { items: await db.as(account).query(sql`select is_ours as "isOurs", serial from ${others}`) };
    },
  );
}

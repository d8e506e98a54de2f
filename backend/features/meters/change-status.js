import sql, { empty } from 'sql-template-tag';
import { captureTime, Refusal, STEPS } from '#rules';
import { applyStep } from '#routines';
import { storedResult, untilUnraced } from '#platform/writes.js';
import { JOBS, toJob } from '../jobs/rows.js';
import { deliverNotices } from '../notifications/deliver.js';
import { eventsFor } from './events.js';
import { clearNotes, judge } from './judge.js';
import { planChange } from './plan.js';
import { METER_COLUMNS, toMeter } from './rows.js';
import { jobAsSeen } from './seen.js';

const OWN_NOTES = sql`, array(
  select r.id::text from refused_records r
  where r.serial = m.serial and r.installer_id = m.installer_id and r.checked_at is null
) as own_notes`;

/** What a step needs to know besides its meters. */
function extraColumns({ role }, { step, installerId, mapOrgId }) {
  if (role === 'installer') return sql`, held_since(m.serial) as assigned_at ${step === 'install' ? OWN_NOTES : empty}`;
  const isActive = (uid) =>
    sql`, exists (select from users where uid = ${uid} and role = 'installer' and status = 'active') as assignable`;
  const columns = {
    assign: () => isActive(installerId),
    change_meter: () => isActive(sql`m.installer_id`),
    allocate: () =>
      sql`, exists (select from organisations where id = ${mapOrgId} and type = 'map' and active) as allocatable`,
    recall: () => sql`, (select active from organisations where id = m.map_org_id) as company_active`,
  };
  return columns[step]?.() ?? empty;
}

// One statement, so that a stored result and the meter it changed are seen together or not at all.
const read = (account, command) => sql`
  select ${METER_COLUMNS}, k.request, k.result ${extraColumns(account, command)}
  from (select) one
  left join idempotency_keys k on k.key = ${account.write?.key}
  left join meters m on m.serial = any (${command.meters.map(({ serial }) => serial)})`;

async function waitingJob({ db, cipher }, account, id) {
  const [row] = await db
    .as(account)
    .query(sql`${JOBS} where j.id = ${id} and j.serial is null and cancelled_at is null`);
  if (!row)
    throw Refusal.ofField('jobId', 'That job is not waiting for a meter. A colleague may have got there first.');
  return toJob(cipher, row);
}

function write(writer, statement, alongside) {
  if (!alongside) return writer.query(statement);
  return writer.transaction(async (tx) => {
    const recipients = await tx.query(statement);
    await alongside(tx);
    return recipients;
  });
}

async function attempt(platform, account, command, complete) {
  const { db, cipher, live, now } = platform;
  const { query } = db.as(account);
  const { step, seenRevision, location } = command;
  const request = `${STEPS[step]?.corrects ? step : STEPS[step]?.to} ${command.meters[0].serial}`;
  const found = await query(read(account, command));
  if (found[0].request) return storedResult(cipher, found[0], request);

  const at = now();
  const rows = new Map(found.filter(({ serial }) => serial).map((row) => [row.serial, row]));
  const meters = new Map([...rows].map(([serial, row]) => [serial, toMeter(cipher, row)]));
  await judge(platform, account, command, { meters, rows, at });

  const [row, meter] = [rows, meters].map((all) => all.get(command.meters[0].serial));
  const inField = account.role === 'installer';
  const captured = captureTime(inField ? (command.capturedAt ?? location?.at) : null, row.assigned_at, at);
  const job = inField
    ? await jobAsSeen(platform, account, { row, meter, seenRevision, capturedAt: captured.at })
    : step === 'pair' && (await waitingJob(platform, account, command.jobId));
  const planned = planChange(cipher, account, command, { meters, row, at, captured, job });
  const { result, plan, alongside } = await complete({ ...planned, rows });
  const replay = account.write && {
    replay_key: account.write.key,
    replay_request: request,
    sealed_result: cipher.seal('result', result),
  };

  const statement = sql`select * from ${applyStep.call({ ...planned.plan, ...plan, ...replay })}`;
  const recipients = await write(db.as(account), statement, alongside).catch((error) => {
    // With the connection gone, the commit may have happened all the same.
    if (!(error instanceof Refusal) && error.severity !== 'ERROR') live.publish([{ gap: true }]);
    throw error;
  });
  live.publish(eventsFor(planned.changes));
  deliverNotices(platform, planned.notices, recipients, at);
  if (row.own_notes) await clearNotes(platform, account, row.own_notes, at);
  return result;
}

/**
 * The one path by which statuses change: read, judge by the rules, write everything in one call, announce.
 * If the meters change between the read and the write, it starts again and judges what is there now.
 *
 * `command` is `{ step, meters: [{ serial, expectedVersion }], … }`. `complete(planned)` gives `{ result }`, the
 * reply, and may add `plan` entries, and `alongside(tx)`: a further write that commits with the step or not at all.
 */
export const changeStatus = (platform, account, command, complete) =>
  untilUnraced(() => attempt(platform, account, command, complete));

import sql from 'sql-template-tag';
import { dayOfStops, VISIT_OUTCOMES } from '#rules';
import { customerIn, detailsAt } from '../jobs/rows.js';
import { leftOn } from './left-today.js';
import { workOf } from './record.js';
import { constant, readTogether } from './together.js';

/** Of each kind: finished, in progress and to come. The day's figures count them all. */
export const MOST_STOPS = 40;

const IS_START = sql`s.to_status = 'in_progress' and s.correction is null`;

// A visit's start is the event before its end, unless the job changed meters in between.
const STARTED_AT = sql`coalesce(
  (select captured_at from status_events s where s.serial = e.serial and s.version = e.version - 1 and ${IS_START}),
  (select s.captured_at from jobs j, unnest(j.past_serials) past, lateral (select * from status_events where serial = past offset 0) s
    where j.id = e.job_id and s.job_id = j.id and s.id < e.id and ${IS_START} order by s.id desc limit 1))`;

/** The visits that ended on a day. They come from history, with the customer whom the installer saw. */
export const visitsOn = (installer, day) => sql`
  select e.serial, e.version, e.failure_reason, e.captured_at as finished_at, e.at as arrived_at, ${STARTED_AT} as started_at,
    coalesce((
      select nullif(review_status, 'pending') from installations i where i.serial = e.serial and i.version = e.version
    ), e.to_status) as status,
    e.to_status = 'installed' and e.minutes_on_site is null as wrong_clock, ${detailsAt('e.job_id', 'e.job_revision')} as details
  from (
    select * from status_events
    where ${workOf(installer)} and work_day = ${day} and to_status in ('installed', 'failed') and correction is null
    order by captured_at limit ${constant(MOST_STOPS)}
  ) e`;

export const stillToStart = (installer, today) => sql`
  select m.*, ${detailsAt('m.job_id', 'm.job_revision')} as details from (
    select serial, status, planned_date, job_id, job_revision from meters
    where ${workOf(installer)} and status = 'assigned' order by planned_date, serial limit ${constant(MOST_STOPS)}
  ) m where ${leftOn(today)}`;

/** Rows of visits and of open meters, as one day. */
export const toDay = (cipher, rows) =>
  dayOfStops(
    rows.map((row) => ({
      id: `${row.serial} ${row.finished_at ? row.version : 'open'}`,
      serial: row.serial,
      status: row.status,
      customer: customerIn(cipher, row),
      plannedDate: row.planned_date ?? null,
      reason: row.failure_reason ?? null,
      startedAt: row.status === 'assigned' ? null : row.started_at,
      finishedAt: row.finished_at ?? null,
      arrivedAt: row.arrived_at ?? null,
      wrongClock: row.wrong_clock,
    })),
  );

export async function visitsOfDay({ db, cipher }, account, installer, day) {
  const { visits, totals } = await readTogether(db.as(account), {
    visits: visitsOn(installer, day),
    totals: sql`select measure, sum(count) as count from work_tallies
      where ${workOf(installer)} and measure = any (${VISIT_OUTCOMES}) and day = ${day} group by 1`,
  });
  const total = (wanted) => totals.find(({ measure }) => measure === wanted)?.count ?? 0;
  return { stops: toDay(cipher, visits), done: total('installed'), failed: total('failed') };
}

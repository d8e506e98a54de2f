import sql from 'sql-template-tag';
import { DAY, HOUR, SECOND } from '#rules';

// Far longer than a phone stays offline, so that a late retry still finds its first result.
const IDEMPOTENCY_KEY_MS = 180 * DAY;
export const TIDY_MS = 20 * SECOND;

// Autovacuum's own rule, for the database that has no autovacuum.
const WORN_TABLES = `
  select relid::regclass::text as name from pg_stat_user_tables
  where n_dead_tup + n_ins_since_vacuum > 200 + 0.1 * n_live_tup`;

export async function removeExpired({ db, now }) {
  const moment = now();
  const ago = (milliseconds) => new Date(Date.parse(moment) - milliseconds);
  await db.service.query(sql`delete from sign_in_codes where expires_at < ${moment}`);
  await db.service.query(sql`delete from sign_in_tries where at < ${ago(HOUR)}`);
  await db.service.query(sql`delete from sessions where expires_at < ${moment}`);
  await db.service.query(sql`delete from idempotency_keys where created_at < ${ago(IDEMPOTENCY_KEY_MS)}`);
  // A zero count is as good as none, and past days would otherwise pile up.
  await db.withOwner((owner) =>
    owner.query(
      `delete from open_job_counts where ctid in (select ctid from open_job_counts where count = 0 for update skip locked)`,
    ),
  );
}

/** The embedded database never vacuums or checkpoints by itself. Requests get their turn between tables. */
export async function tidyEmbedded({ db }) {
  const run = (text) => db.withOwner((owner) => owner.query(text));
  await run('select pg_stat_force_next_flush()');
  for (const { name } of (await run(WORN_TABLES)).rows) await run(`vacuum analyze ${name}`);
  await run('checkpoint');
}

/** Starts the periodic jobs, and gives the function that stops them. */
export function startUpkeep(platform) {
  let running = Promise.resolve();
  const queue = (job) => {
    running = running.then(() => job(platform)).catch((error) => platform.log.warn({ err: error }, 'upkeep failed'));
  };
  const hourly = () => [removeExpired, platform.photos.sweep].forEach(queue);
  const timers = [setInterval(hourly, HOUR)];
  if (platform.db.embedded) timers.push(setInterval(queue, TIDY_MS, tidyEmbedded));
  hourly();
  return () => {
    timers.forEach(clearInterval);
    return running;
  };
}

import sql from 'sql-template-tag';
import * as z from 'zod';
import { runInWords, SHORTEST_RUN, SUCCESSES } from '#rules';
import { NEWEST, toPage } from '#platform/http/paging.js';
import { Notification } from '#platform/http/records.js';
import { READ_UP_TO, selectNotifications, toNotification } from './read.js';

const Run = z.object({
  text: z.string(),
  count: z.number(),
  unread: z.number(),
  newestId: z.string(),
  since: z.string(),
  at: z.string(),
});

/** One notification, or a run of successes. A run has the id of its oldest, which it keeps as it grows. */
export const Line = z.object({ id: z.string(), notification: Notification.optional(), run: Run.optional() });

const ENDS_A_RUN = sql`type <> all (${SUCCESSES})`;

export const inRun = (id) => sql`id >= ${id} and id < coalesce(
  (select id from notifications where id >= ${id} and ${ENDS_A_RUN} order by id limit 1), ${NEWEST})`;

/** The notifications that are no successes, each with the successes that followed it. Id 0 stands before the first. */
const stretches = (cursor, limit) => sql`
  select low::text, run.*,
    array(select n.id::text from notifications n where n.id > low and n.id < high order by n.id desc limit ${SHORTEST_RUN}) as newest
  from (
    select id as low, lag(id, 1, ${cursor}::bigint) over (order by id desc) as high from (
      (select id from notifications where id < ${cursor} and ${ENDS_A_RUN} order by id desc limit ${limit})
      union all select 0 order by id desc limit ${limit}
    ) ends
  ) bounds, lateral (
    select min(oldest)::text as oldest, sum(count)::int as count, sum(unread)::int as unread, min(since) as since,
      max(at) as at, jsonb_object_agg(type, meters) as meters
    from (
      select type, min(id) as oldest, count(*), count(*) filter (where not read and id > ${READ_UP_TO}) as unread,
        min(at) as since, max(at) as at, sum(meter_count) as meters
      from notifications where id > low and id < high group by type
    ) by_type
  ) run
  order by bounds.low desc`;

function linesIn({ low, oldest, newest, meters, ...run }) {
  const successes =
    run.count >= SHORTEST_RUN
      ? [{ id: oldest, run: { ...run, newestId: newest[0], text: runInWords(meters) } }]
      : newest.map((id) => ({ id }));
  return low === '0' ? successes : [...successes, { id: low }];
}

/** A page of the list as the app shows it. A run is one line, however long it is. */
export async function linesOf({ db, cipher }, account, { cursor = NEWEST, limit }) {
  const lines = (await db.as(account).query(stretches(cursor, limit + 1))).flatMap(linesIn);
  const ids = lines.slice(0, limit).flatMap(({ id, run }) => (run ? [] : id));
  const rows = new Map((await selectNotifications(db, account, { ids })).map((row) => [String(row.id), row]));
  return toPage(
    lines,
    limit,
    ({ id }) => id,
    (line) => (line.run ? line : { ...line, notification: toNotification(cipher, rows.get(line.id)) }),
  );
}

import { NEWEST, toPage } from '#platform/http/paging.js';
import { EVENT_COLUMNS, toStatusEvent } from '../meters/rows.js';

/** What happened to an installer's meters, newest arrival first, including the moves that took one away. */
export async function activityOf({ db, cipher }, account, uid, { cursor = NEWEST, limit }) {
  const rows = await db.as(account).query(
    `select ${EVENT_COLUMNS} from (
       (select * from status_events where installer_id = $1 and id < $2 order by id desc limit $3)
       union all
       (select * from status_events where previous_installer_id = $1 and previous_installer_id <> installer_id and id < $2
        order by id desc limit $3)
       order by id desc limit $3
     ) e order by id desc`,
    [uid, cursor, limit + 1],
  );
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => toStatusEvent(cipher, row),
  );
}

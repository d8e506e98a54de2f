import sql, { empty } from 'sql-template-tag';
import { changesBetween, newsInWords, remedyFor, REWORK_STATUSES } from '#rules';
import { NEWEST } from '#platform/http/paging.js';
import { detailsAt, openDetails } from '../jobs/rows.js';
import { toStatusEvent } from '../meters/rows.js';
import { personOf } from '../users/profiles.js';

export const READ_UP_TO = sql`(select read_up_to from users where uid = actor_uid())`;

// The policies give no row to a reader who may no longer see the job. `offset 0` keeps each an index probe.
const STORY = sql`
  (select by_uid, installer_id, failure_reason, remark, ${detailsAt('e.job_id', 'e.job_revision')} as details,
    null::date as planned_date, null::bytea as details_before, null::date as date_before
  from status_events e where n.news <> 'edited' and e.serial = n.serial and e.version = n.meter_version offset 0)
  union all
  (select r.by_uid, r.installer_id, null, null, r.details, r.planned_date, was.details, was.planned_date
  from job_revisions r, lateral (select * from job_revisions where job_id = r.job_id and revision = r.revision - 1 offset 0) was
  where n.news = 'edited' and r.serial = n.serial and r.meter_revision = n.meter_revision offset 0)`;

function textOf(cipher, row) {
  if (!row.by_uid) return row.text;
  const story = toStatusEvent(cipher, row);
  if (row.installer_id !== row.to_uid) story.otherInstaller = story.installerName;
  if (row.details_before) {
    const before = openDetails(cipher, { details: row.details_before, planned_date: row.date_before });
    story.changes = changesBetween(before, openDetails(cipher, row));
  }
  return newsInWords(row.news, row.meter_count, story);
}

function remedyOf(row) {
  const [reason, version] = [row.failure_reason, row.meter_version];
  return { ...remedyFor({ status: row.type, reason }), reason, version };
}

export const toNotification = (cipher, row) => ({
  id: String(row.id),
  toUid: row.to_uid,
  type: row.type,
  meterSerial: row.meter_serial,
  count: row.meter_count,
  text: textOf(cipher, row),
  plainText: row.text,
  ...(row.awaits_remedy && { remedy: remedyOf(row) }),
  read: row.is_read,
  at: row.at,
});

/** Rows for `toNotification`, newest first. `also` is a further condition. */
export const selectNotifications = (db, account, { cursor = NEWEST, ids, limit = ids.length, also = sql`true` }) =>
  db.as(account).query(sql`
    select n.*, story.*, n.read or n.id <= ${READ_UP_TO} as is_read,
      ${personOf('story.by_uid')} as actor, ${personOf('story.installer_id')} as installer,
      case when ${account.role === 'map_user'} and n.type = any (${REWORK_STATUSES}) then
        (select version = n.meter_version from meters m where m.serial = n.serial) end as awaits_remedy
    from (
      select id, to_uid, type, news, meter_serial, meter_count, meter_version, meter_revision, text, read, at,
        coalesce(meter_serial, meter_serials[1]) collate "C" as serial
      from notifications where id < ${cursor} and ${also} ${ids ? sql`and id = any (${ids}::bigint[])` : empty}
      order by id desc limit ${limit}
    ) n left join lateral (${STORY}) story on true
    order by n.id desc`);

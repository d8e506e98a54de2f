import sql from 'sql-template-tag';
import { Refusal, THRESHOLDS } from '#rules';
import { DONE } from '#platform/http/records.js';
import { installerUpdated } from '#platform/live/presence.js';
import { writeOnce } from '#platform/writes.js';

const changeMarks = (platform, account, uid, change) =>
  writeOnce(platform, account, async (tx) => {
    const found = await tx.query(sql`select from users where uid = ${uid} and role = 'installer' for key share`);
    if (!found.length) throw new Refusal('not_found', 'That installer was not found.');
    await tx.query(change());
    return { result: DONE, events: [installerUpdated(uid, account.orgId)] };
  });

/** Quiets one reason for all of the company's supervisors. */
export const markHandled = (platform, account, { uid, kind }, { level, until }) =>
  changeMarks(platform, account, uid, () => {
    const [at, end] = [new Date(platform.now()), new Date(until)];
    if (end <= at || end - at > THRESHOLDS.handledMs)
      throw Refusal.ofField('until', 'Choose a time in the next 8 days.');
    return sql`
      insert into handled_reasons (map_org_id, installer_id, kind, level, until, by_uid, at)
      values (${account.orgId}, ${uid}, ${kind}, ${level}, ${end}, ${account.uid}, ${at})
      on conflict (map_org_id, installer_id, kind) do update
      set level = excluded.level, until = excluded.until, by_uid = excluded.by_uid, at = excluded.at`;
  });

export const unmarkHandled = (platform, account, { uid, kind }) =>
  changeMarks(
    platform,
    account,
    uid,
    () => sql`delete from handled_reasons where installer_id = ${uid} and kind = ${kind}`,
  );

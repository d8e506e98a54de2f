import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { audience, everyStatus, foldText, overseersOf, Refusal, USUAL_HOURS } from '#rules';
import { toPage } from '#platform/http/paging.js';
import { writeOnce } from '#platform/writes.js';
import { endSessions } from '../auth/sessions.js';

const toOrganisation = (cipher, row) => ({
  id: row.id,
  name: cipher.open('organisation', row.name),
  type: row.type,
  active: row.active,
  createdAt: row.created_at,
});

/** SQL for the number of meters in each status, over the visible companies that meet `condition`. */
export const companyCounts = (condition = sql`true`) => sql`(
  select json_object_agg(status, count) from (
    select status, sum(count) as count from meter_counts where installer_id = nobody() and ${condition} group by 1
  ) totals)`;

const organisationUpdated = (id, to = [audience.staff]) => ({ to, frame: { type: 'organisation.updated', id } });

export async function listOrganisations({ db, cipher }, account, { cursor, limit }) {
  const rows = await db.as(account).query(
    sql`select o.*,
       ${companyCounts(sql`map_org_id = o.id`)} as counts,
       (select count(*) from users where role = 'installer' and org_id = o.id and status = 'active') as installers
     from organisations o where id > ${cursor} order by id limit ${limit + 1}`,
  );
  const withProgress = (row) => ({
    ...toOrganisation(cipher, row),
    counts: everyStatus(row.counts),
    installers: row.installers,
    workingHours: row.working_hours ?? USUAL_HOURS,
  });
  return toPage(rows, limit, ({ id }) => id, withProgress);
}

// Names are sealed, so no index can keep them apart. Those who give one take turns, and a utility has few companies.
async function refuseTakenName(cipher, tx, name, ownId) {
  await tx.query(sql`select pg_advisory_xact_lock(hashtext('company names'))`);
  const others = await tx.query(sql`select name from organisations where id is distinct from ${ownId}`);
  const taken = others
    .map((row) => cipher.open('organisation', row.name))
    .find((other) => foldText(other) === foldText(name));
  if (taken) throw Refusal.ofField('name', `There is already an organisation called “${taken}”.`);
}

export const addCompany = (platform, account, { name }) =>
  writeOnce(platform, account, async (tx) => {
    const { cipher, now } = platform;
    await refuseTakenName(cipher, tx, name);
    const [row] = await tx.query(sql`
      insert into organisations (id, type, name, created_at)
      values (${randomUUID()}, 'map', ${cipher.seal('organisation', name)}, ${now()}) returning *`);
    return { result: toOrganisation(cipher, row), events: [organisationUpdated(row.id)] };
  });

export const changeCompany = (platform, account, id, { name, active }) =>
  writeOnce(platform, account, async (tx) => {
    const { cipher } = platform;
    if (name) await refuseTakenName(cipher, tx, name, id);
    // A sign-in locks its user before the company, and so must this.
    const members = await tx.query(sql`select uid from users where org_id = ${id} order by uid for no key update`);
    const uids = members.map(({ uid }) => uid);
    const [row] = await tx.query(sql`
      update organisations set name = coalesce(${cipher.seal('organisation', name)}, name), active = coalesce(${active}, active)
      where id = ${id} and type = 'map' returning *`);
    if (!row) throw new Refusal('not_found', 'That company was not found.');
    if (!row.active) await endSessions(tx.service, { uids });
    return {
      result: toOrganisation(cipher, row),
      events: [...uids.map((uid) => ({ account: uid })), organisationUpdated(id)],
    };
  });

export const setWorkingHours = (platform, account, id, hours) =>
  writeOnce(platform, account, async (tx) => {
    const changed = await tx.query(sql`
      update organisations set working_hours = ${JSON.stringify(hours)} where id = ${id} and type = 'map' returning id`);
    if (!changed.length) throw new Refusal('not_found', 'That company was not found.');
    return { result: hours, events: [organisationUpdated(id, overseersOf(id))] };
  });

import { randomUUID } from 'node:crypto';
import { audience, everyStatus, Refusal } from '#rules';
import { toPage } from '#platform/http/paging.js';

const toOrganisation = (cipher, row) => ({
  id: row.id,
  name: cipher.open('organisation', row.name),
  type: row.type,
  active: row.active,
  createdAt: row.created_at,
});

/** SQL for the number of meters in each status, over the visible companies that meet `condition`. */
export const companyCounts = (condition = 'true') => `(
  select json_object_agg(status, count) from (
    select status, sum(count) as count from meter_counts where installer_id = nobody() and ${condition} group by 1
  ) totals)`;

const organisationUpdated = (id) => ({ to: [audience.staff], frame: { type: 'organisation.updated', id } });

export async function listOrganisations({ db, cipher }, account, { cursor, limit }) {
  const rows = await db.as(account).query(
    `select o.*,
       ${companyCounts('map_org_id = o.id')} as counts,
       (select count(*) from users where role = 'installer' and org_id = o.id and status = 'active') as installers
     from organisations o where id > $1 order by id limit $2`,
    [cursor, limit + 1],
  );
  const withProgress = (row) => ({
    ...toOrganisation(cipher, row),
    counts: everyStatus(row.counts),
    installers: row.installers,
  });
  return toPage(rows, limit, ({ id }) => id, withProgress);
}

export async function addCompany({ db, cipher, live, now }, account, { name }) {
  const [row] = await db
    .as(account)
    .query(`insert into organisations (id, type, name, created_at) values ($1, 'map', $2, $3) returning *`, [
      randomUUID(),
      cipher.seal('organisation', name),
      now(),
    ]);
  live.publish([organisationUpdated(row.id)]);
  return toOrganisation(cipher, row);
}

export async function changeCompany({ db, cipher, live }, account, id, { name, active }) {
  const [row] = await db.as(account).query(
    `update organisations set name = coalesce($2, name), active = coalesce($3, active) where id = $1 and type = 'map'
     returning *, array(select uid from users where org_id = $1) as members`,
    [id, cipher.seal('organisation', name), active],
  );
  if (!row) throw new Refusal('not_found', 'That company was not found.');
  live.publish([...row.members.map((uid) => ({ account: uid })), organisationUpdated(id)]);
  return toOrganisation(cipher, row);
}

import { expect, test } from 'vitest';
import { migrateInTransaction } from '#platform/database/migrate.js';
import { newInstallation } from '#testing/installation.js';

const id = (digit) => `'00000000-0000-0000-0000-00000000000${digit}'::uuid`;
const [COMPANY, SUPERVISOR, TAKER, GIVER] = [1, 2, 3, 4].map(id);

test('the upgrade finds the meters of 0.1.0’s notifications about several', async () => {
  const installation = await newInstallation();
  await installation.asOwner(async (client) => {
    await migrateInTransaction(client, 5);
    for (const statement of [
      `insert into organisations values (${COMPANY}, 'map', '', true, null, now())`,
      `insert into users (uid, org_id, role, status, person, email_hash, invited_at)
       select uid, ${COMPANY}, role, 'active', '', uuid_send(uid), now()
       from (values (${SUPERVISOR}, 'map_user'), (${TAKER}, 'installer'), (${GIVER}, 'installer')) people (uid, role)`,
      `insert into status_events (serial, version, from_status, to_status, by_uid, map_org_id, installer_id,
         previous_installer_id, at, captured_at, work_day)
       select unnest(serials::text[]), step, 'allocated', status, ${SUPERVISOR}, ${COMPANY}, holder, former,
         to_timestamp(step), now(), now()
       from (values (1, '{A,B,C,D}', 'allocated', null, null), (2, '{A,B}', 'assigned', ${GIVER}, null),
         (3, '{A,B}', 'assigned', ${TAKER}, ${GIVER}), (3, '{C}', 'assigned', ${TAKER}, null)
       ) requests (step, serials, status, holder, former)`,
      `insert into notifications (to_uid, type, meter_count, text, at) values
         (${SUPERVISOR}, 'allocated', 4, '', to_timestamp(1)), (${TAKER}, 'assigned', 3, '', to_timestamp(3)),
         (${GIVER}, 'reassigned', 2, '', to_timestamp(3))`,
    ])
      await client.query(statement);
    await migrateInTransaction(client);
  });
  const rows = await installation.sql('select meter_serials::text as serials from notifications order by id');
  expect(rows.map(({ serials }) => serials)).toEqual(['{A,B,C,D}', '{A,B,C}', '{A,B}']);
});

import sql, { empty } from 'sql-template-tag';
import * as z from 'zod';
import { audience, LIMITS } from '#rules';
import { commaList } from '#platform/http/comma-list.js';
import { NEWEST, pageOf, pageQuery, serialNumber, toPage } from '#platform/http/paging.js';
import { DONE, Done, Notification } from '#platform/http/records.js';
import { writeOnce } from '#platform/writes.js';

const listQuery = pageQuery(serialNumber, { ids: commaList(serialNumber) });

const READ_UP_TO = sql`(select read_up_to from users where uid = actor_uid())`;

const olderThan = (id, most, ids) => sql`
  select id::text, to_uid as "toUid", type, meter_serial as "meterSerial", meter_count as count, text, at,
    read or n.id <= ${READ_UP_TO} as read
  from notifications n where n.id < ${id} ${ids ? sql`and n.id = any (${ids}::bigint[])` : empty}
  order by n.id desc limit ${most}`;

const UNREAD = sql`
  select count(*) from (
    select from notifications where id > ${READ_UP_TO} and not read order by id desc limit ${LIMITS.unreadShown + 1}
  ) unread`;

const readOne = (id) => sql`update notifications set read = true where id = ${id}`;

const readAll = (upTo) => sql`
  update users set read_up_to = greatest(read_up_to, (select max(id) from notifications where id <= ${upTo}))
  where uid = actor_uid()`;

export default function notificationRoutes(app, platform) {
  const { db } = platform;
  const markRead = (account, statement, which) =>
    writeOnce(platform, account, async (tx) => {
      await tx.query(statement);
      return {
        result: DONE,
        events: [{ to: [audience.user(account.uid)], frame: { type: 'notification.read', ...which } }],
      };
    });

  app.get(
    '/notifications',
    { schema: { querystring: listQuery, response: { 200: pageOf(Notification) } } },
    async ({ account, query: { limit, ids, cursor = NEWEST } }) =>
      toPage(
        await db.as(account).query(olderThan(cursor, limit + 1, ids)),
        limit,
        ({ id }) => id,
        (row) => row,
      ),
  );

  app.get(
    '/notifications/unread',
    { schema: { description: 'Counting stops at 100.', response: { 200: z.object({ count: z.number() }) } } },
    async ({ account }) => (await db.as(account).query(UNREAD))[0],
  );

  app.post(
    '/notifications/read-all',
    { schema: { body: z.object({ upTo: serialNumber.nullish() }).nullish(), response: { 200: Done } } },
    ({ account, body }) => markRead(account, readAll(body?.upTo ?? NEWEST)),
  );

  app.post(
    '/notifications/:id/read',
    { schema: { params: z.object({ id: serialNumber }), response: { 200: Done } } },
    ({ account, params }) => markRead(account, readOne(params.id), { id: String(params.id) }),
  );
}

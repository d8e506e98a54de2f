import sql from 'sql-template-tag';
import * as z from 'zod';
import { audience, LIMITS, Refusal } from '#rules';
import { commaList } from '#platform/http/comma-list.js';
import { NEWEST, pageOf, pageQuery, serialNumber, toPage } from '#platform/http/paging.js';
import { DONE, Done, Notification } from '#platform/http/records.js';
import { writeOnce } from '#platform/writes.js';
import { inRun, Line, linesOf } from './lines.js';
import { READ_UP_TO, selectNotifications, toNotification } from './read.js';

const listQuery = pageQuery(serialNumber, { ids: commaList(serialNumber), run: serialNumber.optional() });
const oneOfThem = z.object({ id: serialNumber });

const serialsOf = (id) => sql`
  select coalesce(meter_serials, array_remove(array[meter_serial], null)) as serials from notifications where id = ${id}`;

const UNREAD = sql`
  select count(*) from (
    select from notifications where id > ${READ_UP_TO} and not read order by id desc limit ${LIMITS.unreadShown + 1}
  ) unread`;

const readOne = (id) => sql`update notifications set read = true where id = ${id}`;

const readAll = (upTo) => sql`
  update users set read_up_to = greatest(read_up_to, (select max(id) from notifications where id <= ${upTo}))
  where uid = actor_uid()`;

export default function notificationRoutes(app, platform) {
  const { db, cipher } = platform;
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
    async ({ account, query: { run, ...page } }) =>
      toPage(
        await selectNotifications(db, account, { ...page, limit: page.limit + 1, also: run ? inRun(run) : undefined }),
        page.limit,
        ({ id }) => id,
        (row) => toNotification(cipher, row),
      ),
  );

  app.get(
    '/notifications/lines',
    { schema: { querystring: pageQuery(serialNumber), response: { 200: pageOf(Line) } } },
    ({ account, query }) => linesOf(platform, account, query),
  );

  app.get(
    '/notifications/:id',
    { schema: { params: oneOfThem, response: { 200: Notification.extend({ serials: z.array(z.string()) }) } } },
    async ({ account, params: { id } }) => {
      const [row] = await selectNotifications(db, account, { ids: [id] });
      if (!row) throw new Refusal('not_found');
      const [{ serials }] = await db.as(account).query(serialsOf(id));
      return { ...toNotification(cipher, row), serials: serials.sort() };
    },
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
    { schema: { params: oneOfThem, response: { 200: Done } } },
    ({ account, params }) => markRead(account, readOne(params.id), { id: String(params.id) }),
  );
}

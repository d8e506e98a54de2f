import sql, { empty } from 'sql-template-tag';
import * as z from 'zod';
import { fields, inputs } from '#rules';
import { commaList } from '#platform/http/comma-list.js';
import { OVERSEERS } from '#platform/http/guard.js';
import { FIRST_ID, pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { Done, UserProfile } from '#platform/http/records.js';
import { cancelInvite, changeUser, signOutEverywhere } from './changes.js';
import { invite } from './invites.js';
import { changeOwnSettings, ownProfile } from './own-settings.js';
import { PROFILE_COLUMNS, profileTables, toProfile } from './profiles.js';

const Me = UserProfile.extend({ timeZone: z.string() });
const usersQuery = pageQuery(fields.id, { uids: commaList(fields.id) });

export default function userRoutes(app, platform) {
  const { db, cipher } = platform;

  const appUrl = () => `${app.publicUrl()}/app`;

  app.get('/me', { schema: { response: { 200: Me } } }, ({ account }) =>
    ownProfile(platform, { ...db.as(account), service: db.service }, account),
  );

  app.patch('/me', { schema: { body: inputs.ownSettings, response: { 200: Me } } }, ({ account, body }) =>
    changeOwnSettings(platform, account, body),
  );

  app.get(
    '/users',
    { config: OVERSEERS, schema: { querystring: usersQuery, response: { 200: pageOf(UserProfile) } } },
    async ({ account, query: { limit, uids, cursor = FIRST_ID } }) => {
      const named = uids ? sql`u.uid = any (${uids}::uuid[]) and` : empty;
      const rows = await db
        .as(account)
        .query(
          sql`select ${PROFILE_COLUMNS} from ${profileTables()} where ${named} u.uid > ${cursor} order by u.uid limit ${limit + 1}`,
        );
      return toPage(
        rows,
        limit,
        ({ uid }) => uid,
        (row) => toProfile(cipher, row),
      );
    },
  );

  app.post(
    '/users',
    { config: OVERSEERS, schema: { body: inputs.invite, response: { 200: UserProfile } } },
    ({ account, body }) => invite(platform, account, body, appUrl()),
  );

  const ofUser = (reply, schema) => ({
    config: OVERSEERS,
    schema: { params: z.object({ uid: fields.id }), response: { 200: reply }, ...schema },
  });

  app.patch('/users/:uid', ofUser(UserProfile, { body: inputs.userChange }), ({ account, params, body }) =>
    changeUser(platform, account, params.uid, body, appUrl()),
  );

  app.delete('/users/:uid', ofUser(Done), ({ account, params }) => cancelInvite(platform, account, params.uid));

  app.post('/users/:uid/sign-out', ofUser(Done), ({ account, params }) =>
    signOutEverywhere(platform, account, params.uid),
  );
}

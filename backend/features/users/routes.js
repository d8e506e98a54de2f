import * as z from 'zod';
import { fields, inputs } from '#rules';
import { OVERSEERS } from '#platform/http/guard.js';
import { FIRST_ID, pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { UserProfile } from '#platform/http/records.js';
import { changeOwnSettings, changeUser } from './changes.js';
import { invite } from './invites.js';
import { findProfile, PROFILE_COLUMNS, PROFILE_TABLES, toProfile } from './profiles.js';

const Me = UserProfile.extend({ timeZone: z.string() });

export default function userRoutes(app, platform) {
  const { db, cipher } = platform;

  app.get('/me', { schema: { response: { 200: Me } } }, async ({ account }) => ({
    ...(await findProfile(platform, db.as(account), account.uid, account.uid)),
    timeZone: account.timeZone,
  }));

  app.patch('/me', { schema: { body: inputs.ownSettings, response: { 200: Me } } }, async ({ account, body }) => ({
    ...(await changeOwnSettings(platform, account, body)),
    timeZone: account.timeZone,
  }));

  app.get(
    '/users',
    { config: OVERSEERS, schema: { querystring: pageQuery(), response: { 200: pageOf(UserProfile) } } },
    async ({ account, query: { limit, cursor = FIRST_ID } }) => {
      const rows = await db
        .as(account)
        .query(`select ${PROFILE_COLUMNS} from ${PROFILE_TABLES} where u.uid > $1 order by u.uid limit $2`, [
          cursor,
          limit + 1,
        ]);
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
    ({ account, body }) => invite(platform, account, body, `${app.publicUrl()}/app`),
  );

  app.patch(
    '/users/:uid',
    {
      config: OVERSEERS,
      schema: { params: z.object({ uid: fields.id }), body: inputs.userChange, response: { 200: UserProfile } },
    },
    ({ account, params, body }) => changeUser(platform, account, params.uid, body),
  );
}

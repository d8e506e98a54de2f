import sql from 'sql-template-tag';
import * as z from 'zod';
import { captureTime, fields, LIMITS, ON_PHONE_STATUSES, UNFINISHED_STATUSES } from '#rules';
import { INSTALLERS } from '#platform/http/guard.js';
import { DONE, Done, MeterDetail } from '#platform/http/records.js';
import { installerUpdated } from '#platform/live/presence.js';
import { meterDetails } from '../meters/details.js';
import { lastHeld, noteFitted } from '../meters/judge.js';

// Small enough for a weak signal; the phone asks again while there is more.
export const JOBS_PER_REPLY = 100;

const held = z.array(z.tuple([fields.serial, fields.version])).max(LIMITS.jobsOnPhone);

const fittedMeters = z
  .array(z.object({ serial: fields.serial, seenVersion: fields.version.nullish(), at: z.iso.datetime() }))
  .max(LIMITS.metersPerRequest);

// A job counts as delivered only in the revision that the phone holds, so an old copy proves nothing.
const markDelivered = (stored, at) => sql`
  update meters set delivered_at = ${at} where serial in (
    select serial from meters where delivered_at is null and (serial, revision) in (
      select * from unnest(${stored.map(([serial]) => serial)}::text[], ${stored.map(([, revision]) => revision)}::int[])
    ) order by serial for no key update
  )`;

const noteContact = ({ uid, orgId }, unsent, at) => sql`
  insert into phones (uid, org_id, last_contact_at, unsent, unsent_reported_at) values (${uid}, ${orgId}, ${at}, ${unsent}, ${at})
  on conflict (uid) do update set last_contact_at = ${at}, unsent = ${unsent}, unsent_reported_at = ${at}`;

/** Saves a fix that came just after its action. The newest capture wins. */
async function savePlace(
  { db, cipher, now },
  account,
  { serial, location: { lat, lng, accuracyM = null, at: claimed } },
) {
  const reader = db.as(account);
  const since = await lastHeld(reader, serial);
  if (!since) return;
  const { at } = captureTime(claimed, since, now());
  await reader.query(sql`
    update phones set location = ${cipher.seal('location', { lat, lng, accuracyM, at })}, located_at = ${at}
    where uid = ${account.uid} and ${at} >= coalesce(located_at, '-infinity')`);
}

async function saveFitted(platform, account, { serial, seenVersion, at }) {
  const since = await lastHeld(platform.db.as(account), serial);
  if (since)
    await noteFitted(
      platform,
      account,
      { serial, seenVersion: seenVersion ?? 0, capturedAt: at, since },
      platform.now(),
    );
}

/** What an installer's phone and the server tell each other. */
export default function syncRoutes(app, platform) {
  const { db, live, now } = platform;

  app.post(
    '/jobs/sync',
    {
      config: INSTALLERS,
      schema: {
        description:
          'Given the `[serial, revision]` pairs on the phone, gives the unfinished jobs that differ and those that are gone.',
        body: z.object({ held, withUnreviewed: z.boolean().default(false) }),
        response: { 200: z.object({ changed: z.array(MeterDetail), gone: z.array(z.string()), more: z.boolean() }) },
      },
    },
    async ({ account, body }) => {
      const onPhone = new Map(body.held);
      const current = await db.as(account).query(sql`
        select serial, revision from meters where status = any (${body.withUnreviewed ? ON_PHONE_STATUSES : UNFINISHED_STATUSES})
        order by status <> 'in_progress', status = 'installed', planned_date, serial limit ${LIMITS.jobsOnPhone}`);
      const differing = current
        .filter(({ serial, revision }) => onPhone.get(serial) !== revision)
        .map(({ serial }) => serial);
      for (const { serial } of current) onPhone.delete(serial);
      return {
        changed: await meterDetails(platform, account, differing.slice(0, JOBS_PER_REPLY)),
        gone: [...onPhone.keys()],
        more: differing.length > JOBS_PER_REPLY,
      };
    },
  );

  app.post(
    '/jobs/report',
    {
      config: INSTALLERS,
      schema: {
        description:
          'The number of unsent actions on the phone, the `[serial, revision]` pairs it has newly stored, a GPS fix that came just after an action on a meter, and the meters that were already fitted when their jobs were taken away.',
        body: z.object({
          unsent: z.int().min(0).max(100_000),
          stored: held,
          place: z.object({ serial: fields.serial, location: fields.location }).nullish(),
          fitted: fittedMeters.default([]),
        }),
        response: { 200: Done },
      },
    },
    async ({ account, body: { unsent, stored, place, fitted } }) => {
      const { query } = db.as(account);
      if (stored.length) await query(markDelivered(stored, now()));
      await query(noteContact(account, unsent, now()));
      if (place?.location) await savePlace(platform, account, place);
      for (const meter of fitted) await saveFitted(platform, account, meter);
      live.publish([installerUpdated(account.uid, account.orgId)]);
      return DONE;
    },
  );
}

import * as z from 'zod';
import { captureTime, fields, LIMITS, UNFINISHED_STATUSES } from '#rules';
import { INSTALLERS } from '#platform/http/guard.js';
import { DONE, Done, MeterDetail } from '#platform/http/records.js';
import { installerUpdated } from '#platform/live/presence.js';
import { meterDetails } from '../meters/details.js';

// Small enough for a weak signal; the phone asks again while there is more.
export const JOBS_PER_REPLY = 100;

const held = z.array(z.tuple([fields.serial, fields.version])).max(LIMITS.jobsOnPhone);

// A job counts as delivered only in the revision that the phone holds, so an old copy proves nothing.
const DELIVERED = `
  update meters set delivered_at = $1 where serial in (
    select serial from meters
    where (serial, revision) in (select * from unnest($2::text[], $3::int[])) and delivered_at is null
    order by serial for no key update
  )`;

const CONTACT = `
  insert into phones (uid, org_id, last_contact_at, unsent, unsent_reported_at) values ($1, $2, $3, $4, $3)
  on conflict (uid) do update set last_contact_at = $3, unsent = $4, unsent_reported_at = $3`;

const PLACE = `
  update phones set location = $2, located_at = $3 where uid = $1 and $3 >= coalesce(located_at, '-infinity')`;

/** Saves a fix that came just after its action. The newest capture wins. */
async function savePlace(
  { db, cipher, now },
  account,
  { serial, location: { lat, lng, accuracyM = null, at: claimed } },
) {
  const { query } = db.as(account);
  const [{ since }] = await query('select held_since($1) as since', [serial]);
  if (!since) return;
  const { at } = captureTime(claimed, since, now());
  await query(PLACE, [account.uid, cipher.seal('location', { lat, lng, accuracyM, at }), at]);
}

/** What an installer's phone and the server tell each other. */
export default function jobRoutes(app, platform) {
  const { db, live, now } = platform;

  app.post(
    '/jobs/sync',
    {
      config: INSTALLERS,
      schema: {
        description:
          'Given the `[serial, revision]` pairs on the phone, gives the unfinished jobs that differ and those that are gone.',
        body: z.object({ held }),
        response: { 200: z.object({ changed: z.array(MeterDetail), gone: z.array(z.string()), more: z.boolean() }) },
      },
    },
    async ({ account, body }) => {
      const onPhone = new Map(body.held);
      const current = await db.as(account).query(
        `select serial, revision from meters where status = any ($1)
         order by status <> 'in_progress', planned_date, serial limit $2`,
        [UNFINISHED_STATUSES, LIMITS.jobsOnPhone],
      );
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
          'The number of unsent actions on the phone, the `[serial, revision]` pairs it has newly stored, and a GPS fix that came just after an action on a meter.',
        body: z.object({
          unsent: z.int().min(0).max(100_000),
          stored: held,
          place: z.object({ serial: fields.serial, location: fields.location }).nullish(),
        }),
        response: { 200: Done },
      },
    },
    async ({ account, body: { unsent, stored, place } }) => {
      const { query } = db.as(account);
      const columns = [0, 1].map((column) => stored.map((pair) => pair[column]));
      if (stored.length) await query(DELIVERED, [now(), ...columns]);
      await query(CONTACT, [account.uid, account.orgId, now(), unsent]);
      if (place?.location) await savePlace(platform, account, place);
      live.publish([installerUpdated(account.uid, account.orgId)]);
      return DONE;
    },
  );
}

import sql from 'sql-template-tag';
import * as z from 'zod';
import { DASHBOARD_DAYS, everyStatus, perDay } from '#rules';
import { OVERSEERS } from '#platform/http/guard.js';
import { Counts, DayCount, Flags } from '#platform/http/records.js';
import { periodEndingToday } from '../installers/profile.js';
import { companyCounts } from '../organisations/organisations.js';
import { nameIn, personOf } from '../users/profiles.js';

const OLDEST_PENDING = 10;

const figuresSince = (firstDay) => sql`
  select
    ${companyCounts()} as counts,
    (select json_agg(d) from (
       select day as detail, sum(count) as count from organisations o, lateral (
         select day, count from work_tallies
         where map_org_id = o.id and installer_id = nobody() and measure = 'installed' and day >= ${firstDay} offset 0
       ) t group by 1
     ) d) as days`;

const PENDING = sql`
  select serial, flags, synced_at as "syncedAt", ${personOf('i.installer_id')} as installer
  from installations i where review_status = 'pending' order by synced_at, serial limit ${OLDEST_PENDING}`;

const Dashboard = z.object({
  counts: Counts,
  installsPerDay: z.array(DayCount),
  pendingVerifications: z.number(),
  oldestPending: z.array(
    z.object({ serial: z.string(), installerName: z.string().nullable(), flags: Flags, syncedAt: z.string() }),
  ),
});

export default function dashboardRoutes(app, platform) {
  app.get('/dashboard', { config: OVERSEERS, schema: { response: { 200: Dashboard } } }, async ({ account }) => {
    const { query } = platform.db.as(account);
    const days = periodEndingToday(platform, account, DASHBOARD_DAYS);
    const [[figures], pending] = await Promise.all([query(figuresSince(days[0])), query(PENDING)]);
    const counts = everyStatus(figures.counts);
    return {
      counts,
      installsPerDay: perDay(days, figures.days ?? []),
      pendingVerifications: counts.installed,
      oldestPending: pending.map((row) => ({ ...row, installerName: nameIn(platform.cipher, row.installer) })),
    };
  });
}

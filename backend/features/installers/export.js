import sql from 'sql-template-tag';
import { dayIn, FAILURE_REASONS, FLAG_LABELS, timeIn } from '#rules';
import { INSTALLATION_COLUMNS, toInstallation } from '../installations/rows.js';
import { EVENT_COLUMNS, toStatusEvent } from '../meters/rows.js';
import { periodEndingToday, requireInstaller } from './profile.js';
import { workOf } from './record.js';

const installsOf = (installer, firstDay) => sql`
  select ${INSTALLATION_COLUMNS},
    (select minutes_on_site from status_events e where e.serial = i.serial and e.version = i.version) as minutes
  from installations i where ${workOf(installer)} and work_day >= ${firstDay} order by captured_at`;

const failuresOf = (installer, firstDay) => sql`
  select ${EVENT_COLUMNS} from status_events e
  where ${workOf(installer)} and to_status = 'failed' and work_day >= ${firstDay} order by captured_at`;

// A text cell keeps a leading zero, and is never taken for a formula.
const toCell = (value) =>
  typeof value === 'number' ? { type: Number, value } : { type: String, value: value ?? '', format: '@' };

const toSheet = (sheet, items, columns) => ({
  sheet,
  stickyRowsCount: 1,
  columns: Object.keys(columns).map(() => ({ width: 22 })),
  data: [
    Object.keys(columns).map((heading) => ({ ...toCell(heading), fontWeight: 'bold' })),
    ...items.map((item) => Object.values(columns).map((read) => toCell(read(item)))),
  ],
});

/** One installer's work in a period, as the bytes of an .xlsx file. */
export async function exportWork(platform, account, uid, { days: length, mapOrgId }) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const { db, cipher } = platform;
  const installer = await requireInstaller(platform, account, uid, mapOrgId);
  const days = periodEndingToday(platform, account, length);
  const read = async (select, toItem) =>
    (await db.as(account).query(select(installer, days[0]))).map((row) => ({
      ...toItem(cipher, row),
      minutes: row.minutes,
    }));
  const [installs, failures] = await Promise.all([read(installsOf, toInstallation), read(failuresOf, toStatusEvent)]);

  const local = (moment) => `${dayIn(moment, account.timeZone)} ${timeIn(moment, account.timeZone)}`;
  const reviewedAs = (status) => installs.filter(({ reviewStatus }) => reviewStatus === status).length;
  const visit = {
    Serial: (work) => work.meterSerial,
    Customer: (work) => work.customer.name,
    Address: (work) => work.customer.address,
    Captured: (work) => local(work.capturedAt),
  };
  const summary = {
    Installer: installer.displayName,
    Company: installer.orgName,
    From: days[0],
    To: days.at(-1),
    'Time zone': account.timeZone,
    Installs: installs.length,
    Verified: reviewedAs('verified'),
    Rejected: reviewedAs('rejected'),
    'Awaiting review': reviewedAs('pending'),
    'Failed visits': failures.length,
  };
  return writeExcelFile([
    toSheet('Installs', installs, {
      ...visit,
      Arrived: (work) => local(work.syncedAt),
      Review: (work) => work.reviewStatus,
      'Review note': (work) => work.reviewNote,
      Reading: (work) => work.reading,
      Seal: (work) => work.sealNo,
      Account: (work) => work.accountNo,
      'Minutes on site': (work) => work.minutes,
      Flags: (work) => work.flags.map((flag) => FLAG_LABELS[flag]).join(', '),
    }),
    toSheet('Failed visits', failures, {
      ...visit,
      Reason: (work) => FAILURE_REASONS[work.reason].label,
      Side: (work) => FAILURE_REASONS[work.reason].side,
      Note: (work) => work.note,
    }),
    toSheet('Summary', Object.entries(summary), { Figure: ([name]) => name, Value: ([, value]) => value }),
  ]).toBuffer();
}

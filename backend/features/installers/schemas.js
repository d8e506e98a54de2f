import * as z from 'zod';
import { RECORD_PERIODS } from '#rules';
import { Customer, DayCount, Flags, Meter, RefusedRecord } from '#platform/http/records.js';
import { ActivityRow } from './activity.js';
import { Installer } from './installer-schema.js';

const text = z.string();
const number = z.number();

const TrackRecord = z.object({
  installs: number,
  verified: number,
  rejected: number,
  failures: number,
  reviewed: number,
  firstTimePasses: number,
  passRate: number.nullable(),
  timedVisits: number,
  medianMinutes: number.nullable(),
  workedDays: number,
  installsPerDay: z.array(DayCount),
  failureReasons: z.array(z.object({ reason: text, side: z.enum(['customer', 'ours']), count: number })),
});

export const Period = z.object({
  days: z.coerce
    .number()
    .pipe(z.literal(RECORD_PERIODS, 'The period is 7, 14 or 30 days.'))
    .default(RECORD_PERIODS.at(-1)),
});

export const OwnRecord = z.object({ days: number, record: TrackRecord });

const Stop = z.object({
  id: text,
  number,
  serial: text,
  status: text.describe('Of this visit, whatever has become of the meter since.'),
  customer: Customer,
  plannedDate: text.nullable(),
  reason: text.nullable(),
  startedAt: text.nullable(),
  finishedAt: text.nullable(),
  arrivedAt: text.nullable(),
  minutes: number.nullable(),
  gapMinutes: number.nullable(),
});

export const DayOfVisits = z.object({ stops: z.array(Stop), done: number, failed: number });

export const InstallerProfile = Installer.extend({
  day: z.array(Stop),
  plannedTomorrow: number,
  started: z.array(Meter),
  refusedRecords: z.array(RefusedRecord),
  nextPendingSerial: text.nullable(),
  photosOnPhone: number.describe('Originals that their records announced, and that have not arrived.'),
  days: number,
  record: TrackRecord,
  companyRecord: TrackRecord,
  flagged: z.array(z.object({ id: text, serial: text, flags: Flags, capturedAt: text, reviewStatus: text })),
  flaggedTotal: number,
  activity: z.array(ActivityRow),
  activityCursor: text.nullable(),
});

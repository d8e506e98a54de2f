import * as z from 'zod';
import { Counts, DayCount, Flags, Meter, RefusedRecord, UserProfile } from '#platform/http/records.js';
import { ActivityRow } from './activity.js';

const text = z.string();
const number = z.number();

export const Installer = UserProfile.extend({
  former: z.boolean().describe('They no longer install for this company.'),
  counts: Counts,
  presence: z.object({
    online: z.boolean(),
    lastContactAt: text.nullable(),
    unsent: number,
    unsentReportedAt: text.nullable(),
  }),
  workload: z.object({
    doneToday: number,
    plannedToday: number,
    overdue: number,
    undelivered: number,
    refused: number,
    longestStartedAt: text.nullable(),
  }),
});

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

export const InstallerProfile = Installer.extend({
  started: z.array(Meter),
  refusedRecords: z.array(RefusedRecord),
  meterFaults: z
    .array(z.object({ serial: text, reason: text }))
    .describe('The first failures that another meter would mend.'),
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

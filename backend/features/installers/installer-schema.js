import * as z from 'zod';
import { Counts, UserProfile, WorkingHours } from '#platform/http/records.js';

const text = z.string();
const number = z.number();

export const Installer = UserProfile.extend({
  former: z.boolean().describe('They no longer install for this company.'),
  workingHours: WorkingHours,
  counts: Counts,
  presence: z.object({
    online: z.boolean(),
    lastContactAt: text.nullable(),
    unsent: number,
    unsentReportedAt: text.nullable(),
  }),
  workload: z.object({
    doneToday: number,
    failedToday: number,
    leftToday: number.describe('Open jobs that are started, or planned for today or earlier.'),
    plannedToday: number.describe('Done, failed and left together.'),
    undated: number.describe('Jobs with no date that are not started.'),
    leftWhileOff: number.describe('Open jobs that are started, or planned for their last day off or earlier.'),
    overdue: number,
    undelivered: number,
    refused: number,
    longestStartedAt: text.nullable(),
    latestStartedAt: text.nullable(),
    lastVisitAt: text.nullable(),
    lastAssignedAt: text.nullable(),
    place: text.nullable().describe('Of the job in hand, or else of today’s last visit.'),
    usualVisits: number.nullable().describe('Visits on a day with any, over the 14 days before today.'),
  }),
  handled: z.array(z.object({ kind: text, level: number, until: text, at: text, byName: text.nullable() })),
});

import * as z from 'zod';
import { FLAG_LABELS, NOTIFICATION_TYPES, ROLES, STATUSES } from '#rules';

// The records that replies are made of. A reply holds only what its schema names.
const text = z.string();
const maybeText = text.nullable();
const number = z.number();
const status = z.enum(STATUSES);

export const Counts = z.object(Object.fromEntries(STATUSES.map((name) => [name, number])));
export const DayCount = z.object({ day: text, count: number });
export const Done = z.object({ done: z.literal(true) });
export const DONE = { done: true };

export const Organisation = z.object({
  id: text,
  name: text,
  type: z.enum(['utility', 'map']),
  active: z.boolean(),
  createdAt: text,
});

export const WorkingHours = z.object({ days: z.array(number).describe('1 is Monday.'), from: text, to: text });

export const UserProfile = z.object({
  uid: text,
  orgId: text,
  orgName: text,
  role: z.enum(ROLES),
  displayName: text,
  email: text,
  phone: maybeText,
  status: z.enum(['invited', 'active', 'disabled']),
  inviteExpiresAt: maybeText,
  inviteMail: z.enum(['sent', 'failed', 'refused']).nullable().describe('Null while it is not known.'),
  offUntil: maybeText.optional().describe('An installer’s last day off, which may have passed.'),
  pushToken: maybeText.describe('That of the device which asks. Shown only to its owner.'),
  notifyEnabled: z.boolean(),
  lastLocation: z.object({ lat: number, lng: number, accuracyM: number.nullable(), at: text }).nullable(),
});

export const Customer = z.object({
  name: text,
  accountNo: text,
  address: text,
  lat: number.nullable(),
  lng: number.nullable(),
  // What is optional is missing only from a result that an earlier release stored under an Idempotency-Key.
  approximate: z.boolean().optional(),
  phone: maybeText.optional(),
  area: maybeText.optional(),
});

export const Meter = z.object({
  serial: text,
  batchId: text,
  model: text,
  status,
  withdrawn: z.boolean().optional(),
  mapOrgId: maybeText,
  installerId: maybeText,
  jobId: maybeText.optional(),
  customer: Customer.nullable(),
  note: maybeText,
  plannedDate: maybeText,
  startedAt: maybeText,
  deliveredAt: maybeText,
  updatedAt: text,
  version: number,
  revision: number,
});
export const NamedMeter = Meter.extend({
  installerName: maybeText,
  carrierName: maybeText.describe('Whose van a reassigned meter was last in, until its holder starts.'),
  companyName: maybeText,
  companyActive: z.boolean().nullable(),
});

const Changes = z.record(text, z.object({ from: z.unknown(), to: z.unknown() }));

export const Edit = z.object({
  jobId: text,
  revision: number,
  at: text,
  byUid: text,
  byName: maybeText,
  changes: Changes,
});

export const StatusEvent = z.object({
  id: text,
  meterSerial: text,
  version: number,
  from: status,
  to: status,
  correction: maybeText.describe('The kind, where this is no transition.'),
  jobId: maybeText,
  customer: Customer.pick({ name: true, address: true }).nullable().describe('Of a failed visit, as it was then.'),
  otherSerial: maybeText.describe('The other meter of a change of meter.'),
  changes: Changes.nullable().describe('Of an amended record.'),
  byUid: text,
  byName: maybeText,
  installerId: maybeText,
  installerName: maybeText,
  previousInstallerId: maybeText,
  reason: maybeText,
  note: maybeText,
  at: text,
  capturedAt: text,
});

export const Flags = z.array(z.enum(Object.keys(FLAG_LABELS)));

export const Installation = z.object({
  id: text,
  meterSerial: text,
  installerId: text,
  jobId: text.optional(),
  customer: Customer.optional().describe('As the installer saw it.'),
  original: z.object({ reading: number, sealNo: text, accountNo: text }).optional().describe('Before any amendment.'),
  reading: number,
  sealNo: text,
  accountNo: text,
  photoUrls: z.array(text),
  awaitedPhotos: z.array(number).optional().describe('The positions, from 1, whose original has not arrived.'),
  verifiedWithoutOriginals: z.boolean().optional(),
  lat: number,
  lng: number,
  accuracyM: number,
  distanceM: number,
  mocked: z.boolean(),
  flags: Flags,
  capturedAt: text,
  syncedAt: text,
  reviewStatus: z.enum(['pending', 'verified', 'rejected']),
  reviewNote: maybeText,
  reviewedBy: maybeText,
  reviewedAt: maybeText,
});

export const RefusedRecord = z.object({ id: text, serial: text, capturedAt: text, arrivedAt: text });

const story = {
  history: z.array(StatusEvent),
  installations: z.array(Installation),
  edits: z.array(Edit),
  refusedRecords: z.array(RefusedRecord).describe('Installs that arrived too late: the meter may be on a wall.'),
};

export const MeterDetail = NamedMeter.extend({
  ...story,
  manufacturer: text,
  batchReference: text,
  jobs: z.array(z.object({ id: text, name: text, address: text })).describe('Each job that the meter has had.'),
  jobHistory: z.array(StatusEvent).describe('What happened to its present job on other meters.'),
});

export const Job = z.object({
  id: text,
  mapOrgId: text,
  serial: maybeText,
  customer: Customer,
  note: maybeText,
  plannedDate: maybeText,
  revision: number,
  createdAt: text,
  cancelledAt: maybeText,
});
export const JobDetail = Job.extend({ ...story, cancelledByName: maybeText });

export const Notification = z.object({
  id: text,
  toUid: text,
  type: z.enum(NOTIFICATION_TYPES),
  meterSerial: maybeText,
  count: number,
  text,
  plainText: text,
  remedy: z.object({ kind: text, label: text, reason: maybeText, version: number }).optional(),
  read: z.boolean(),
  at: text,
});

export const Tokens = z.object({ accessToken: text, refreshToken: text });

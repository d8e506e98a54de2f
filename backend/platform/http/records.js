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
  pushToken: maybeText.describe('That of the device which asks. Shown only to its owner.'),
  notifyEnabled: z.boolean(),
  lastLocation: z.object({ lat: number, lng: number, accuracyM: number.nullable(), at: text }).nullable(),
});

export const Meter = z.object({
  serial: text,
  batchId: text,
  model: text,
  status,
  mapOrgId: maybeText,
  installerId: maybeText,
  customer: z
    .object({ name: text, accountNo: text, address: text, lat: number.nullable(), lng: number.nullable() })
    .nullable(),
  note: maybeText,
  plannedDate: maybeText,
  startedAt: maybeText,
  deliveredAt: maybeText,
  updatedAt: text,
  version: number,
  revision: number,
});

export const NamedMeter = Meter.extend({ installerName: maybeText, companyName: maybeText });

export const StatusEvent = z.object({
  id: text,
  meterSerial: text,
  version: number,
  from: status,
  to: status,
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
  reading: number,
  sealNo: text,
  accountNo: text,
  photoUrls: z.array(text),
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

export const MeterDetail = NamedMeter.extend({ history: z.array(StatusEvent), installations: z.array(Installation) });

export const Notification = z.object({
  id: text,
  toUid: text,
  type: z.enum(NOTIFICATION_TYPES),
  meterSerial: maybeText,
  count: number,
  text,
  read: z.boolean(),
  at: text,
});

export const Tokens = z.object({ accessToken: text, refreshToken: text });

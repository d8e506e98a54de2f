import * as z from 'zod';
import { isTimeZone } from './days.js';
import { isNowhere, NOWHERE_RULE } from './evidence.js';
import { LIMITS } from './limits.js';
import { readReading } from './reading.js';
import { Refusal } from './refusals.js';
import { isSerial, normaliseSerial, SERIAL_RULE } from './serials.js';
import { CORRECTIONS, STEPS } from './steps.js';
import { cleanText, plainText, ungrouped } from './text.js';
import { FAILURE_REASONS, ROLES, STATUSES } from './vocabulary.js';

const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
// “Ada Obi <ada@firm.example>”, as mail programs copy it. Some repeat the address as the name.
const NAMED_ADDRESS = /^(?:[^<>@]*|["']?([^<>"']+)["']? ?(?=<\1>))<([^<>]+)>[,;]?$/;
const DOTTED_DOMAIN = /\.[a-z][a-z\d-]+$/;
const PHONE = /^(?=(?:\D*\d){5,15}\D*$)\(?\+?[\d\s().-]{5,25}$|^$/;
const EMAIL_LENGTH = 254;

function bareAddress(typed) {
  const text = plainText(typed).trim().toLowerCase();
  const named = text.length <= 2 * EMAIL_LENGTH ? NAMED_ADDRESS.exec(text) : null;
  return (named?.[2] ?? text).trim().replace(/^mailto:/, '');
}

const anyText = (label, max) =>
  z
    .string(`Enter the ${label}.`)
    .overwrite(cleanText)
    .max(max, `The ${label} can have at most ${max} characters.`)
    .refine((text) => !UNPRINTABLE.test(text), `The ${label} holds a character that cannot be shown.`);
const text = (label, max = LIMITS.nameLength) => anyText(label, max).min(1, `Enter the ${label}.`);
const note = anyText('note', LIMITS.noteLength).nullish();
const degrees = (label, max) => {
  const rule = `The ${label} is a number from -${max} to ${max}.`;
  return z.number(rule).min(-max, rule).max(max, rule);
};
const bulk = (item) =>
  z
    .array(item, 'Choose the meters.')
    .min(1, 'Choose at least one meter.')
    .max(LIMITS.metersPerRequest, `Choose at most ${LIMITS.metersPerRequest} meters at a time.`);

const id = z.guid('That is not a known id.').toLowerCase();
const serial = z
  .string('Enter the serial.')
  .max(100, SERIAL_RULE)
  .overwrite(normaliseSerial)
  .refine(isSerial, SERIAL_RULE);
const version = z.int32('Give the version of the meter as a whole number.').min(0);
const moment = z.iso.datetime({ offset: true, error: 'Give the time in ISO 8601 form, with its zone.' });
const email = z
  .string('Enter the e-mail address.')
  .overwrite(bareAddress)
  .max(EMAIL_LENGTH, 'The e-mail address is too long.')
  .regex(z.regexes.html5Email, 'That does not look like an e-mail address.');
// Only for an address that is about to be stored, so that an account at ops@localhost can still sign in.
const newEmail = email.regex(DOTTED_DOMAIN, 'The e-mail address needs its whole domain, as in name@firm.com.');
const code = z.string('Enter the code.').overwrite(ungrouped).max(60, 'That code is too long.');
const phone = z
  .string()
  .overwrite((typed) => plainText(typed).trim())
  .regex(PHONE, 'A phone number has 5 to 15 digits, and may start with +.')
  .nullish();
const lat = degrees('latitude', 90);
const lng = degrees('longitude', 180);
const accuracyM = z.number('Wait for a GPS fix.').min(0).max(40_000_000);
const location = z
  .object({ lat, lng, accuracyM: accuracyM.nullish(), at: moment.nullish() })
  .transform((fix) => (isNowhere(fix) ? null : fix))
  .nullish();
const day = z.iso.date('Choose a real date.').regex(/^2\d{3}/, 'Choose a date from the year 2000 on.');
const timeOfDay = z.string('Choose a time.').regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give the time as in 08:30.');

const reading = z
  .union([z.number(), z.string().max(40)], 'Enter the reading, even if it is 0.')
  .transform((typed, context) => {
    const { value, problem } = typeof typed === 'string' ? readReading(typed) : { value: typed };
    if (problem) context.addIssue(problem);
    return value;
  })
  .pipe(z.number().min(0, 'The reading must be 0 or more.').max(LIMITS.reading, 'That reading is too large.'));

function checkReason({ to, reason, note: remark, installerId }, context) {
  const complain = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (to === 'failed' && !Object.keys(FAILURE_REASONS).includes(reason))
    complain('reason', 'Choose a reason from the list.');
  if (to === 'failed' && reason === 'other' && !remark) complain('note', 'Say what happened.');
  if (to === 'rejected' && !reason && !remark) complain('reason', 'Say why the installation is rejected.');
  if (to === 'assigned' && !installerId) complain('installerId', 'Choose an installer.');
}

const REASONLESS = ['undo_start', 'pair'];
const ONE_METER = ['undo_start', 'pair', 'change_meter'];

function checkCorrection({ kind, reason, meters, replacement, jobId, cancelJob }, context) {
  const complain = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (!reason && !REASONLESS.includes(kind)) complain('reason', 'Say why.');
  if (ONE_METER.includes(kind) && meters.length > 1) complain('meters', 'This correction is for one meter at a time.');
  if (cancelJob && !STEPS[kind].mayCancelJob) complain('cancelJob', 'This correction cannot cancel a job.');
  if (kind === 'pair' && !jobId) complain('jobId', 'Choose the job.');
  if (kind === 'change_meter' && (!replacement || replacement === meters[0]?.serial))
    complain('replacement', 'Choose another meter.');
}

const seenMeters = bulk(z.object({ serial, expectedVersion: version }));
// What a queued action says of its own making. `seenRevision` is the meter's `revision` as its installer saw it.
const fromTheField = {
  capturedAt: moment.nullish(),
  seenRevision: version.nullish(),
  // The capture time of an install that waits behind this action, so that a refusal can be noted.
  queuedInstallAt: moment.nullish(),
};
const amendable = { reading, sealNo: text('seal number'), accountNo: text('account number') };

const original = z.object({
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'Give the photo’s SHA-256 as 64 hexadecimal digits.')
    .toLowerCase(),
  bytes: z
    .int()
    .min(1)
    .max(LIMITS.photoBytes, `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`),
});

export const fields = { id, serial, version, email, code, moment, day, location };

/** Each input's rules, for the form that collects it and the route that receives it. */
export const inputs = {
  setup: z.object({
    token: z.string().max(200),
    utilityName: text('utility’s name'),
    displayName: text('name'),
    email: newEmail,
    timeZone: text('time zone', 64).refine(isTimeZone, 'That is not a time zone. Use a name like Africa/Lagos.'),
  }),
  organisation: z.object({ name: text('company’s name') }),
  organisationChange: z.object({ name: text('company’s name').optional(), active: z.boolean().optional() }),
  invite: z.object({
    displayName: text('name'),
    email: newEmail,
    phone,
    role: z.enum(ROLES, 'Choose a role.').default('installer'),
    orgId: id.optional(),
  }),
  userChange: z.object({
    role: z.enum(ROLES).optional(),
    status: z.enum(['active', 'disabled']).optional(),
    phone,
    displayName: text('name').optional(),
    email: newEmail.optional(),
    orgId: id.optional(),
    offUntil: day.nullish(),
  }),
  workingHours: z
    .object({
      days: z
        .array(z.literal([1, 2, 3, 4, 5, 6, 7], 'Days run from 1, Monday, to 7.'), 'Choose the working days.')
        .min(1, 'Choose at least one day.')
        .overwrite((days) => [...new Set(days)].sort()),
      from: timeOfDay,
      to: timeOfDay,
    })
    .refine(({ from, to }) => from < to, { path: ['to'], error: 'Work must end after it starts, on the same day.' }),
  handled: z.object({ until: moment, level: z.int32().min(1) }),
  ownSettings: z.object({
    notifyEnabled: z.boolean().optional(),
    pushToken: text('push token', 1024).nullish(),
    phone,
  }),
  batch: z.object({
    manufacturer: text('manufacturer'),
    reference: text('batch reference'),
    model: text('model'),
    serials: z.union(
      [z.string().max(LIMITS.pastedListLength, 'That list is too long.'), z.array(z.string().max(200))],
      'Give the serials as text, so that leading zeros are kept.',
    ),
  }),
  serialCheck: z.object({ serials: bulk(serial) }),
  allocation: z.object({ serials: bulk(serial), mapOrgId: id }),
  assignment: z.object({ installerId: id, meters: seenMeters, plannedDate: day.nullish() }),
  plannedDates: z.object({
    plannedDate: day.nullable(),
    meters: bulk(z.object({ serial, expectedRevision: version.optional() })),
  }),
  correction: z
    .object({
      kind: z.enum(CORRECTIONS, 'That is not a kind of correction.'),
      reason: anyText('reason', LIMITS.noteLength).nullish(),
      meters: seenMeters,
      replacement: serial.nullish(),
      replacementVersion: version.optional(),
      replacementJobId: id.nullish(),
      jobId: id.nullish(),
      cancelJob: z.boolean().default(false),
      ...fromTheField,
    })
    .superRefine(checkCorrection),
  amendment: z.object({ expectedVersion: version, ...amendable, ...fromTheField }),
  accountCheck: z.object({ accountNo: amendable.accountNo, jobId: id.nullish() }),
  customer: z
    .object({
      name: text('customer’s name'),
      accountNo: text('account number'),
      address: text('address', LIMITS.addressLength),
      lat: lat.nullish(),
      lng: lng.nullish(),
      approximate: z.boolean().optional(),
      phone,
      area: anyText('area', LIMITS.nameLength).nullish(),
      expectedRevision: version.optional(),
      plannedDate: day.nullish(),
      note,
    })
    .refine((pin) => (pin.lat == null) === (pin.lng == null), {
      path: ['lat'],
      error: 'A pin needs both coordinates.',
    })
    .refine((pin) => !isNowhere(pin), { path: ['lat'], error: NOWHERE_RULE }),
  transition: z
    .object({
      to: z.enum(STATUSES, 'That is not a status.'),
      expectedVersion: version,
      reason: anyText('reason', LIMITS.noteLength).nullish(),
      note,
      installerId: id.nullish(),
      mapOrgId: id.nullish(),
      location,
      ...fromTheField,
    })
    .superRefine(checkReason),
  installation: z
    .object({
      meterSerial: serial,
      expectedVersion: version,
      confirmedSerial: text('serial on the meter', 100).overwrite(normaliseSerial),
      ...amendable,
      seenRevision: version.nullish(),
      lat,
      lng,
      accuracyM,
      capturedAt: moment,
      mocked: z.boolean().default(false),
      originals: z.array(original).max(LIMITS.photos).nullish(),
    })
    .refine((record) => !record.confirmedSerial || record.confirmedSerial === record.meterSerial, {
      path: ['confirmedSerial'],
      error: 'This serial does not match the meter for this job.',
      // Shown together with the other fields' errors, not after them.
      when: ({ value }) => typeof value?.confirmedSerial === 'string',
    })
    .refine((record) => !isNowhere(record), { path: ['lat'], error: 'A position of 0, 0 is no GPS fix.' }),
  geocode: z.object({ address: text('address', LIMITS.addressLength) }),
};

/** One refusal for a failed parse, with the first error of each field. */
export function refusalOf(issues) {
  const errors = {};
  for (const { path, message } of issues.slice(0, 50)) errors[path.join('.') || 'body'] ??= message;
  const [[field, message]] = Object.entries(errors);
  // Our own messages are sentences that name their field; the library's are not.
  return new Refusal('invalid_input', message.endsWith('.') ? message : `${field}: ${message}`, { fields: errors });
}

export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw refusalOf(error.issues);
  return data;
}

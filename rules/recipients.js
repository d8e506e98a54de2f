import { STEPS } from './steps.js';
import { audience } from './visibility.js';

// Each piece of news: its notification's type, and what it says of a meter.
const NEWS = {
  allocated: ['allocated', 'allocated to your company'],
  assigned: ['assigned', 'assigned to you'],
  reassigned: ['reassigned', 'reassigned to you'],
  lost: ['reassigned', 'reassigned to another installer'],
  installed: ['installed', 'installed'],
  failed: ['failed', 'reported as a failed installation'],
  verified: ['verified', 'verified'],
  rejected: ['rejected', 'rejected'],
  recalled: ['corrected', 'recalled by the utility'],
  withdrawn: ['corrected', 'withdrawn'],
  removed: ['corrected', 'taken off your list'],
  swapped: ['corrected', 'put on your list by a change of meter'],
  edited: ['edited', 'given new details'],
};

export const NOTIFICATION_TYPES = [...new Set(Object.values(NEWS).map(([type]) => type))];

/** Pairs of an audience and what one change tells it. */
function newsOf(tells, { before, after }) {
  const mapOrgId = after.mapOrgId ?? before.mapOrgId;
  const handedOver = before.installerId && before.installerId !== after.installerId;
  const audiences = {
    staff: audience.staff,
    company: mapOrgId && audience.company(mapOrgId),
    holder: after.installerId && audience.holder(after.installerId, mapOrgId),
    formerHolder: handedOver && audience.holder(before.installerId, mapOrgId),
  };
  return Object.entries(tells)
    .map(([who, news]) => [audiences[who], news === 'assigned' && handedOver ? 'reassigned' : news])
    .filter(([to]) => to);
}

function noticesOf(tells, changes) {
  const told = new Map();
  for (const change of changes) {
    for (const [to, news] of newsOf(tells, change)) {
      const earlier = told.get(to);
      // New and handed-over meters in one request are simply "assigned".
      const merged = earlier && earlier.news !== news ? 'assigned' : news;
      told.set(to, { news: merged, serial: change.after.serial, count: (earlier?.count ?? 0) + 1 });
    }
  }
  return [...told].map(([to, { news, serial, count }]) => ({
    to,
    type: NEWS[news][0],
    meterSerial: count === 1 ? serial : null,
    count,
    text: `${count === 1 ? `Meter ${serial} was` : `${count} meters were`} ${NEWS[news][1]}.`,
  }));
}

/** The notifications for one request: one per audience, however many meters it changed from `before` to `after`. */
export const noticesFor = (step, changes) => noticesOf(STEPS[step].tells ?? {}, changes);

export const noticesForEdits = (meters) =>
  noticesOf(
    { holder: 'edited' },
    meters.map((meter) => ({ before: meter, after: meter })),
  );

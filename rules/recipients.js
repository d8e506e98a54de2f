import { audience, overseersOf } from './visibility.js';

export const NOTIFICATION_TYPES = [
  'assigned',
  'reassigned',
  'installed',
  'failed',
  'verified',
  'rejected',
  'allocated',
];

const PHRASES = {
  allocated: 'allocated to your company',
  assigned: 'assigned to you',
  reassigned: 'reassigned to you',
  lost: 'reassigned to another installer',
  installed: 'installed',
  failed: 'reported as a failed installation',
  verified: 'verified',
  rejected: 'rejected',
};

/** Pairs of an audience and what one change tells it. */
function newsOf({ status, mapOrgId, installerId, previousInstallerId }) {
  const holder = (uid) => audience.holder(uid, mapOrgId);
  const tell = (names) => names.map((name) => [name, status]);
  switch (status) {
    case 'allocated':
      return tell([audience.company(mapOrgId)]);
    case 'assigned':
      if (!previousInstallerId || previousInstallerId === installerId) return tell([holder(installerId)]);
      return [
        [holder(installerId), 'reassigned'],
        [holder(previousInstallerId), 'lost'],
      ];
    case 'installed':
    case 'failed':
      return tell(overseersOf(mapOrgId));
    case 'verified':
    case 'rejected':
      return tell([holder(installerId), audience.company(mapOrgId)]);
    default:
      return [];
  }
}

/** The notifications for one request: one per audience, however many meters it changed. */
export function noticesFor(changes) {
  const told = new Map();
  for (const change of changes) {
    for (const [to, news] of newsOf(change)) {
      const earlier = told.get(to);
      // New and handed-over meters in one request are simply "assigned".
      const merged = earlier && earlier.news !== news ? 'assigned' : news;
      told.set(to, { news: merged, serial: change.serial, count: (earlier?.count ?? 0) + 1 });
    }
  }
  return [...told].map(([to, { news, serial, count }]) => ({
    to,
    type: news === 'lost' ? 'reassigned' : news,
    meterSerial: count === 1 ? serial : null,
    count,
    text: `${count === 1 ? `Meter ${serial} was` : `${count} meters were`} ${PHRASES[news]}.`,
  }));
}

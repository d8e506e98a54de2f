import { NEWS, plainNews } from './news.js';
import { STEPS } from './steps.js';
import { audience } from './visibility.js';

/** Pairs of an audience and what one change tells it. */
function newsOf(tells, before, after) {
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
  for (const { before, after } of changes) {
    for (const [to, news] of newsOf(tells, before, after)) {
      if (!told.has(to)) told.set(to, { news, serials: [], version: after.version, revision: after.revision });
      const about = told.get(to);
      // New and handed-over meters in one request are simply "assigned".
      if (about.news !== news) about.news = 'assigned';
      about.serials.push(after.serial);
    }
  }
  return [...told].map(([to, about]) => ({
    to,
    about,
    type: NEWS[about.news].type,
    meterSerial: about.serials.length === 1 ? about.serials[0] : null,
    count: about.serials.length,
    text: plainNews(about.news, about.serials),
  }));
}

/**
 * The notifications for one request: one per audience, however many meters it changed from `before` to `after`.
 * Each is `about` its `serials`, and points to what happened by the first one's `version` and `revision`.
 */
export const noticesFor = (step, changes) => noticesOf(STEPS[step].tells ?? {}, changes);

export const noticesForEdits = (meters) =>
  noticesOf(
    { holder: 'edited' },
    meters.map((meter) => ({ before: meter, after: meter })),
  );

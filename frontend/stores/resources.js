import { normaliseSerial, REWORK_STATUSES } from '@rules';
import { holds, listOf, reaches } from './lists';
import { changesNews } from './news';
import { keepUnchanged } from './unchanged';

// What a screen can show. A resource is `{ key, load, affectedBy(event, data) }`, and may be `pinned` (always on
// the phone), `unsaved` (never on it) or `incidental` (its age is not worth a banner). The cache does the rest,
// so a screen that uses one is live. To spend less, `rowOf(event)` names the one row that an event concerns,
// `canWait(event)` marks minor news, and `lingers` says that events tell of every change that its screen shows.

// Asked for by name, a withdrawn meter would be in any list.
const metersAt = (path, params) => ({
  path,
  params,
  field: 'serial',
  naming: (serials) => ({ serials, withdrawn: Boolean(params.withdrawn) }),
});
const ANY_METERS = { path: '/meters', field: 'serial', naming: (serials) => ({ serials }) };
const PEOPLE = { field: 'uid', naming: (uids) => ({ uids }) };
const TIMELINE = { field: 'id', scrolled: true, newestFirst: true };

const serialOf = ({ serial }) => serial;
const personOf = ({ uid, installerId }) => uid ?? installerId;
const isMeterEvent = ({ type }) => type.startsWith('meter.');
const isNotificationEvent = ({ type }) => type.startsWith('notification.');
const isAboutPeople = ({ type }) => type === 'installer.updated' || type === 'organisation.updated';
const isOutcome = ({ status }) => ['installed', 'failed', 'verified', 'rejected'].includes(status);
const concerns = (uid) => (event) => event.uid === uid || event.installerId === uid;
const one =
  (path, params) =>
  async ({ http, previous }) =>
    keepUnchanged(previous, await http.get(path, params));

export const asParams = ({ statuses, ...filter }) => ({
  ...filter,
  status: statuses?.join(','),
  search: filter.search || undefined,
});

/** Whether a meter is in a list, or may be about to enter it. */
const touches =
  ({ statuses, installerId, search = '', undelivered }) =>
  (event, data) => {
    if (undelivered && event.type === 'installer.updated') return event.uid === installerId;
    if (!isMeterEvent(event)) return false;
    if (!data || holds(ANY_METERS, data, event.serial)) return true;
    return (
      event.type === 'meter.updated' &&
      (!statuses || statuses.includes(event.status)) &&
      (!installerId || installerId === event.installerId) &&
      event.serial.includes(normaliseSerial(search)) &&
      reaches(ANY_METERS, data, event.serial)
    );
  };

async function syncJobs({ http, previous }) {
  const items = previous?.items ?? [];
  const askedAt = Date.now();
  const { changed, gone, more } = await http.post('/jobs/sync', {
    withUnreviewed: true,
    // What the first release saved has no job's id or story, so it is fetched again.
    held: items.map(({ serial, revision, jobId }) => [serial, jobId ? revision : 0]),
  });
  const replaced = new Set([...gone, ...changed.map(({ serial }) => serial)]);
  return { items: [...items.filter(({ serial }) => !replaced.has(serial)), ...changed], more, askedAt };
}

export const resources = {
  me: { key: 'me', incidental: true, pinned: true, load: one('/me'), affectedBy: ({ type }) => type === 'me.updated' },
  settings: { key: 'settings', incidental: true, load: one('/settings'), affectedBy: () => false },
  jobs: { key: 'jobs', pinned: true, load: syncJobs, isPartial: ({ more }) => more, affectedBy: isMeterEvent },
  dashboard: { key: 'dashboard', load: one('/dashboard'), affectedBy: isMeterEvent },
  unread: {
    key: 'unread',
    incidental: true,
    load: one('/notifications/unread'),
    affectedBy: isNotificationEvent,
    canWait: ({ type }) => type === 'notification.created',
  },
  news: {
    key: 'news',
    load: listOf({ ...TIMELINE, path: '/notifications/lines', appendOnly: true }),
    affectedBy: changesNews,
    rowOf: ({ notification }) => notification?.id,
  },
  users: {
    key: 'users',
    lingers: true,
    load: listOf({ ...PEOPLE, path: '/users' }),
    affectedBy: isAboutPeople,
    rowOf: personOf,
  },
  organisations: {
    key: 'organisations',
    load: listOf({ path: '/organisations' }),
    affectedBy: ({ type }) => type === 'organisation.updated',
  },
  companyProgress: {
    key: 'company-progress',
    load: listOf({ path: '/organisations' }),
    affectedBy: (event) => isMeterEvent(event) || isAboutPeople(event),
  },
  somePins: { key: 'some-pins', load: one('/pins'), affectedBy: () => false },
  batches: { key: 'batches', load: one('/batches', { limit: 5 }), affectedBy: ({ status }) => status === 'registered' },

  newsRun: (run) => ({
    key: `news-run ${run}`,
    load: listOf({ ...TIMELINE, path: '/notifications', params: { run }, naming: (ids) => ({ ids }) }),
    affectedBy: (event) => isNotificationEvent(event) || event.type === 'meter.removed',
    rowOf: ({ notification, id }) => notification?.id ?? id,
  }),

  notification: (id) => ({
    key: `notification ${id}`,
    unsaved: true,
    load: one(`/notifications/${encodeURIComponent(id)}`),
    affectedBy: ({ type }) => type === 'meter.removed',
  }),

  waitingJobs: (cancelled = false) => ({
    key: `waiting-jobs ${cancelled}`,
    load: listOf({ path: '/jobs', params: { cancelled }, field: 'id', scrolled: true }),
    affectedBy: ({ type }) => type === 'jobs.updated',
  }),

  allWaitingJobs: {
    key: 'all-waiting-jobs',
    load: listOf({ path: '/jobs' }),
    affectedBy: ({ type }) => type === 'jobs.updated',
  },

  towns: (box) => ({
    key: `towns ${JSON.stringify(box)}`,
    unsaved: true,
    incidental: true,
    load: ({ http, previous }) => previous ?? http.get('/towns', box),
    affectedBy: () => false,
  }),

  job: (id) => ({
    key: `job ${id}`,
    load: one(`/jobs/${encodeURIComponent(id)}`),
    affectedBy: ({ type, serial }, job) => type === 'jobs.updated' || Boolean(serial && serial === job?.serial),
  }),

  meter: (serial) => ({
    key: `meter ${serial}`,
    load: one(`/meters/${encodeURIComponent(serial)}`),
    affectedBy: (event, meter) =>
      event.serial === normaliseSerial(serial) || Boolean(event.uid && event.uid === meter?.installerId),
  }),

  meters: (filter) => ({
    key: `meters ${JSON.stringify(asParams(filter))}`,
    unsaved: Boolean(filter.search),
    load: listOf({ ...metersAt('/meters', asParams(filter)), scrolled: true }),
    rowOf: serialOf,
    affectedBy: touches(filter),
  }),

  /** Every meter that matches, to act on them all. */
  allMeters: (filter) => ({
    key: `all-meters ${JSON.stringify(asParams(filter))}`,
    unsaved: true,
    load: listOf(metersAt('/meters', asParams(filter))),
    rowOf: serialOf,
    affectedBy: touches(filter),
  }),

  rework: (filter) => ({
    key: `rework ${JSON.stringify(filter)}`,
    load: listOf({ ...metersAt('/rework', filter), scrolled: true }),
    rowOf: serialOf,
    affectedBy: touches({ ...filter, statuses: REWORK_STATUSES }),
  }),

  chosenMeters: (serials) => ({
    key: `chosen-meters ${serials}`,
    unsaved: true,
    load: listOf({ ...ANY_METERS, only: serials }),
    rowOf: serialOf,
    affectedBy: ({ serial }) => serials.includes(serial),
  }),

  pins: (filter) => ({
    key: `pins ${JSON.stringify(asParams(filter))}`,
    lingers: true,
    load: listOf(metersAt('/pins', asParams(filter))),
    rowOf: serialOf,
    affectedBy: touches(filter),
  }),

  roster: (mapOrgId) => ({
    key: `roster ${mapOrgId}`,
    lingers: true,
    load: listOf({ ...PEOPLE, path: '/installers', params: { mapOrgId } }),
    rowOf: personOf,
    affectedBy: (event, roster) =>
      isAboutPeople(event) || !roster || Boolean(event.installerId && holds(PEOPLE, roster, event.installerId)),
  }),

  // The company's figures beside the installer's move with everybody's work.
  installer: (uid, days, mapOrgId) => ({
    key: ['installer', uid, days, mapOrgId].filter(Boolean).join(' '),
    load: one(`/installers/${encodeURIComponent(uid)}`, { days, mapOrgId }),
    affectedBy: (event) => concerns(uid)(event) || event.type === 'organisation.updated' || isOutcome(event),
    canWait: (event) => !concerns(uid)(event),
  }),

  installerDay: (uid, day, mapOrgId) => ({
    key: ['installer-day', uid, day, mapOrgId].filter(Boolean).join(' '),
    load: one(`/installers/${encodeURIComponent(uid)}/days/${day}`, { mapOrgId }),
    affectedBy: (event) => concerns(uid)(event) && isOutcome(event),
  }),

  ownRecord: (days) => ({ key: `own-record ${days}`, load: one('/me/record', { days }), affectedBy: isOutcome }),

  activity: (uid, mapOrgId) => ({
    key: ['activity', uid, mapOrgId].filter(Boolean).join(' '),
    load: listOf({
      ...TIMELINE,
      path: `/installers/${encodeURIComponent(uid)}/activity`,
      params: { mapOrgId },
      appendOnly: true,
    }),
    rowOf: ({ serial, version }) => `${serial} ${version}`,
    affectedBy: concerns(uid),
  }),

  photo: (url) => ({
    key: `photo ${url}`,
    unsaved: true,
    load: ({ http, previous }) => previous ?? http.getBytes(url),
    affectedBy: () => false,
  }),
};

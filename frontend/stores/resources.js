import { normaliseSerial } from '@rules';
import { allPages, fetchPages, inGroupsOf, scrolledPages, SERIALS_PER_REQUEST } from './paging';

// What a screen can show. A resource is `{ key, load, affectedBy(event, data) }`, and may be `pinned` (always on
// the phone), `unsaved` (never on it) or `incidental` (its age is not worth a banner). The cache does the rest,
// so a screen that uses one is live.

const isMeterEvent = ({ type }) => type.startsWith('meter.');
const isNotificationEvent = ({ type }) => type.startsWith('notification.');
const isAboutPeople = ({ type }) => type === 'installer.updated' || type === 'organisation.updated';
const concerns = (uid) => (event) => event.uid === uid || event.installerId === uid;
const one =
  (path, params) =>
  ({ http }) =>
    http.get(path, params);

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
    if (!data || data.items.some(({ serial }) => serial === event.serial)) return true;
    return (
      event.type === 'meter.updated' &&
      (!statuses || statuses.includes(event.status)) &&
      (!installerId || installerId === event.installerId) &&
      event.serial.includes(normaliseSerial(search)) &&
      (!data.nextCursor || event.serial < data.nextCursor)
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

/** A map may hold thousands of pins, so only those that events named are fetched again. */
const loadPins =
  (params) =>
  async ({ http, previous, changed }) => {
    if (!previous || !changed || changed.size > SERIALS_PER_REQUEST) return fetchPages(http, '/pins', params);
    const { items } = await fetchPages(http, '/pins', { ...params, serials: [...changed].join(',') });
    return { items: [...previous.items.filter(({ serial }) => !changed.has(serial)), ...items] };
  };

async function loadChosen(http, serials) {
  const groups = inGroupsOf(SERIALS_PER_REQUEST, serials);
  const pages = await Promise.all(groups.map((group) => fetchPages(http, '/meters', { serials: group.join(',') })));
  return { items: pages.flatMap(({ items }) => items) };
}

export const resources = {
  me: { key: 'me', incidental: true, pinned: true, load: one('/me'), affectedBy: ({ type }) => type === 'me.updated' },
  settings: { key: 'settings', incidental: true, load: one('/settings'), affectedBy: () => false },
  jobs: { key: 'jobs', pinned: true, load: syncJobs, isPartial: ({ more }) => more, affectedBy: isMeterEvent },
  dashboard: { key: 'dashboard', load: one('/dashboard'), affectedBy: isMeterEvent },
  unread: { key: 'unread', incidental: true, load: one('/notifications/unread'), affectedBy: isNotificationEvent },
  notifications: { key: 'notifications', load: scrolledPages('/notifications', 'id'), affectedBy: isNotificationEvent },
  users: { key: 'users', load: allPages('/users'), affectedBy: isAboutPeople },
  organisations: {
    key: 'organisations',
    load: allPages('/organisations'),
    affectedBy: ({ type }) => type === 'organisation.updated',
  },
  companyProgress: {
    key: 'company-progress',
    load: allPages('/organisations'),
    affectedBy: (event) => isMeterEvent(event) || isAboutPeople(event),
  },
  somePins: { key: 'some-pins', load: one('/pins'), affectedBy: () => false },
  batches: { key: 'batches', load: one('/batches', { limit: 5 }), affectedBy: ({ status }) => status === 'registered' },

  waitingJobs: (cancelled = false) => ({
    key: `waiting-jobs ${cancelled}`,
    load: scrolledPages('/jobs', 'id', { cancelled }),
    affectedBy: ({ type }) => type === 'jobs.updated',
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
    load: scrolledPages('/meters', 'serial', asParams(filter)),
    affectedBy: touches(filter),
  }),

  /** Every meter that matches, to act on them all. */
  allMeters: (filter) => ({
    key: `all-meters ${JSON.stringify(asParams(filter))}`,
    unsaved: true,
    load: allPages('/meters', asParams(filter)),
    affectedBy: touches(filter),
  }),

  chosenMeters: (serials) => ({
    key: `chosen-meters ${serials}`,
    unsaved: true,
    load: ({ http }) => loadChosen(http, serials),
    affectedBy: ({ serial }) => serials.includes(serial),
  }),

  pins: (filter) => ({
    key: `pins ${JSON.stringify(asParams(filter))}`,
    load: loadPins(asParams(filter)),
    affectedBy: touches(filter),
  }),

  roster: (mapOrgId) => ({
    key: `roster ${mapOrgId}`,
    load: allPages('/installers', { mapOrgId }),
    affectedBy: (event, roster) =>
      isAboutPeople(event) || !roster || roster.items.some(({ uid }) => uid === event.installerId),
  }),

  // The company's figures beside the installer's move with everybody's work.
  installer: (uid, days, mapOrgId) => ({
    key: ['installer', uid, days, mapOrgId].filter(Boolean).join(' '),
    load: one(`/installers/${encodeURIComponent(uid)}`, { days, mapOrgId }),
    affectedBy: (event) =>
      concerns(uid)(event) || ['installed', 'failed', 'verified', 'rejected'].includes(event.status),
  }),

  activity: (uid, mapOrgId) => ({
    key: ['activity', uid, mapOrgId].filter(Boolean).join(' '),
    load: scrolledPages(`/installers/${encodeURIComponent(uid)}/activity`, 'id', { mapOrgId }),
    affectedBy: concerns(uid),
  }),

  photo: (url) => ({
    key: `photo ${url}`,
    unsaved: true,
    load: ({ http, previous }) => previous ?? http.getBytes(url),
    affectedBy: () => false,
  }),
};

import { inGroupsOf, LIMITS, listInWords, plural, RECORD_PERIODS, STEP_WORDS } from '@rules';
import { fetchPages } from './paging';
import { asParams } from './resources';
import { withdrawFailures } from './toasts';

const serialsInWords = (meters) =>
  listInWords(
    meters.map((meter) => meter.serial ?? meter),
    2,
  );

const atVersion = ({ serial, version }) => ({ serial, expectedVersion: version });
const atRevision = ({ serial, revision }) => ({ serial, expectedRevision: revision });

const ofMeters = (meters) =>
  [meters].flat().map(({ serial, status, version, installerId }) => ({
    type: 'meter.updated',
    serial,
    status,
    version,
    installerId,
  }));
const ofPerson = ({ uid }) => [{ type: 'installer.updated', uid }];

/** The changes that need the server there and then. An installer's work goes through the queue instead. */
export function createCommands({ http, writes, cache }) {
  // The screen shows the outcome by the time the button stops spinning. A refusal may also mean it is out of date.
  // `describe` names the change, for a failure that is shown away from its screen. With `eventsOf(result, ...args)`,
  // lists fetch only the rows that it touched.
  const changing =
    (describe, request, eventsOf) =>
    async (...args) => {
      const subject = describe(...args);
      try {
        const result = await request(...args);
        withdrawFailures(subject);
        await (eventsOf ? cache.showChange(eventsOf(result, ...args)) : cache.reloadAll());
        return result;
      } catch (failure) {
        if (failure.status && failure.status < 500) await cache.reloadAll();
        throw Object.assign(failure, { subject });
      }
    };

  /** Sends `bodies` in turn. The server takes 500 of a body's meters at a time, and moves them whole or not at all. */
  async function inGroups(path, bodies, asSeen = atVersion) {
    const total = bodies.reduce((sum, { meters }) => sum + meters.length, 0);
    const groups = bodies.flatMap((body) =>
      inGroupsOf(LIMITS.metersPerRequest, body.meters.map(asSeen)).map((meters) => ({ ...body, meters })),
    );
    const changed = [];
    for (const group of groups) {
      const done = changed.length;
      const { items } = await writes.post(path, group).catch((failure) => {
        if (!done) throw failure;
        const [moved, left] = [done, total - done].map((count) => plural(count, 'meter'));
        throw new Error(`${moved} went through. For the other ${left}: ${failure.message}`);
      });
      changed.push(...items);
    }
    return changed;
  }

  return {
    registerBatch: changing(
      ({ reference }) => `Registering batch ${reference}`,
      (batch) => writes.post('/batches', batch),
    ),
    allocate: changing(
      (serials) => `Allocating ${serialsInWords(serials)}`,
      (serials, mapOrgId) => writes.post('/allocations', { serials, mapOrgId }),
      ({ items }) => ofMeters(items),
    ),
    assign: changing(
      (meters) => `Assigning ${serialsInWords(meters)}`,
      (meters, installerId, plannedDate) => inGroups('/assignments', [{ installerId, plannedDate, meters }]),
      ofMeters,
    ),
    handOver: changing(
      () => 'Handing over',
      (shares) => inGroups('/assignments', shares),
      ofMeters,
    ),
    setPlannedDate: changing(
      (meters) => `Setting the date of ${serialsInWords(meters)}`,
      (meters, plannedDate) => inGroups('/planned-dates', [{ plannedDate, meters }], atRevision),
      ofMeters,
    ),
    saveCustomer: changing(
      (serial) => `Saving ${serial}`,
      (serial, customer) => writes.put(`/meters/${serial}/customer`, customer),
    ),
    review: changing(
      ({ serial }) => `Reviewing ${serial}`,
      ({ serial, version }, to, reason) =>
        writes.post(`/meters/${serial}/transitions`, { to, expectedVersion: version, reason }),
      ofMeters,
    ),
    correct: changing(
      ({ kind, meters }) => `${STEP_WORDS[kind].action}, ${serialsInWords(meters)}`,
      (correction) => inGroups('/corrections', [correction]),
      ofMeters,
    ),
    saveJob: changing(
      (id, { name }) => `Saving the job for ${name}`,
      (id, details) => writes.put(`/jobs/${id}`, details),
    ),
    cancelJob: changing(
      () => 'Changing the job',
      (id, cancelled) => writes.patch(`/jobs/${id}`, { cancelled }),
    ),
    markChecked: changing(
      () => 'Marking as checked',
      (id) => writes.post(`/refused-records/${id}/checked`),
    ),
    addCompany: changing(
      ({ name }) => `Adding ${name}`,
      (company) => writes.post('/organisations', company),
    ),
    changeCompany: changing(
      () => 'Changing the company',
      (id, change) => writes.patch(`/organisations/${id}`, change),
    ),
    setWorkingHours: changing(
      () => 'Saving the working hours',
      (id, hours) => writes.put(`/organisations/${id}/working-hours`, hours),
    ),
    markHandled: changing(
      () => 'Marking as handled',
      (uid, { kind, level }, until) => writes.put(`/installers/${uid}/handled/${kind}`, { level, until }),
      (done, uid) => ofPerson({ uid }),
    ),
    unmarkHandled: changing(
      () => 'Undoing “Handled”',
      (uid, { kind }) => writes.delete(`/installers/${uid}/handled/${kind}`),
      (done, uid) => ofPerson({ uid }),
    ),
    invite: changing(
      ({ email }) => `Inviting ${email}`,
      (person) => writes.post('/users', person),
      ofPerson,
    ),
    changeUser: changing(
      () => 'Changing the account',
      (uid, change) => writes.patch(`/users/${uid}`, change),
      ofPerson,
    ),
    cancelInvite: changing(
      () => 'Cancelling the invite',
      (uid) => writes.delete(`/users/${uid}`),
      (done, uid) => ofPerson({ uid }),
    ),
    signOutEverywhere: changing(
      () => 'Signing out everywhere',
      (uid) => writes.post(`/users/${uid}/sign-out`),
      (done, uid) => ofPerson({ uid }),
    ),
    changeOwnSettings: changing(
      () => 'Saving your settings',
      (change) => writes.patch('/me', change),
    ),
    markRead: changing(
      () => 'Marking as read',
      (id) => writes.post(`/notifications/${id}/read`),
      (done, id) => [{ type: 'notification.read', id }],
    ),
    markAllRead: changing(
      () => 'Marking all as read',
      (upTo) => writes.post('/notifications/read-all', { upTo }),
    ),
    firstMeters: async (filter) =>
      filter.statuses.length
        ? (await fetchPages(http, '/meters', asParams(filter), LIMITS.metersPerRequest)).items
        : [],
    firstRework: async (filter) => (await fetchPages(http, '/rework', filter, LIMITS.metersPerRequest)).items,
    notification: (id) => http.get(`/notifications/${id}`),
    checkSerials: (serials) => http.post('/batches/check', { serials }),
    jobsOnAccount: async (accountNo, jobId) => (await http.post('/jobs/on-account', { accountNo, jobId })).items,
    geocode: (address) => http.post('/geocode', { address }),
    nextPendingSerial: async (uid, mapOrgId) =>
      (await http.get(`/installers/${uid}`, { days: RECORD_PERIODS[0], mapOrgId })).nextPendingSerial,
    exportWork: (uid, days, mapOrgId) => http.getBytes(`/installers/${uid}/work.xlsx`, { days, mapOrgId }),
  };
}

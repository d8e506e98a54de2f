import { LIMITS, plural, RECORD_PERIODS } from '@rules';
import { fetchPages, inGroupsOf } from './paging';
import { asParams } from './resources';

/** The changes that need the server there and then. An installer's work goes through the queue instead. */
export function createCommands({ http, writes, cache }) {
  // The screen shows the outcome by the time the button stops spinning. A refusal may also mean it is out of date.
  const changing =
    (request) =>
    async (...args) => {
      try {
        const result = await request(...args);
        await cache.reloadAll();
        return result;
      } catch (failure) {
        if (failure.status && failure.status < 500) await cache.reloadAll();
        throw failure;
      }
    };

  /** The server takes 500 meters at a time; each such group moves whole or not at all. */
  async function inGroups(meters, send) {
    let done = 0;
    for (const group of inGroupsOf(LIMITS.metersPerRequest, meters)) {
      await send(group.map(({ serial, version }) => ({ serial, expectedVersion: version }))).catch((failure) => {
        if (!done) throw failure;
        const [moved, left] = [done, meters.length - done].map((count) => plural(count, 'meter'));
        throw new Error(`${moved} went through. For the other ${left}: ${failure.message}`);
      });
      done += group.length;
    }
  }

  return {
    registerBatch: changing((batch) => writes.post('/batches', batch)),
    allocate: changing((serials, mapOrgId) => writes.post('/allocations', { serials, mapOrgId })),
    assign: changing((all, installerId) =>
      inGroups(all, (meters) => writes.post('/assignments', { installerId, meters })),
    ),
    saveCustomer: changing((serial, customer) => writes.put(`/meters/${serial}/customer`, customer)),
    review: changing(({ serial, version }, to, reason) =>
      writes.post(`/meters/${serial}/transitions`, { to, expectedVersion: version, reason }),
    ),
    markChecked: changing((id) => writes.post(`/refused-records/${id}/checked`)),
    addCompany: changing((company) => writes.post('/organisations', company)),
    changeCompany: changing((id, change) => writes.patch(`/organisations/${id}`, change)),
    invite: changing((person) => writes.post('/users', person)),
    changeUser: changing((uid, change) => writes.patch(`/users/${uid}`, change)),
    cancelInvite: changing((uid) => writes.delete(`/users/${uid}`)),
    signOutEverywhere: changing((uid) => writes.post(`/users/${uid}/sign-out`)),
    changeOwnSettings: changing((change) => writes.patch('/me', change)),
    markRead: changing((id) => writes.post(`/notifications/${id}/read`)),
    markAllRead: changing((upTo) => writes.post('/notifications/read-all', { upTo })),
    firstMeters: async (filter) =>
      filter.statuses.length
        ? (await fetchPages(http, '/meters', asParams(filter), LIMITS.metersPerRequest)).items
        : [],
    checkSerials: (serials) => http.post('/batches/check', { serials }),
    geocode: (address) => http.post('/geocode', { address }),
    nextPendingSerial: async (uid, mapOrgId) =>
      (await http.get(`/installers/${uid}`, { days: RECORD_PERIODS[0], mapOrgId })).nextPendingSerial,
    exportWork: (uid, days, mapOrgId) => http.getBytes(`/installers/${uid}/work.xlsx`, { days, mapOrgId }),
  };
}

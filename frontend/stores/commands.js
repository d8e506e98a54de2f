import { LIMITS, RECORD_PERIODS } from '@rules';
import { fetchPages, inGroupsOf } from './paging';
import { asParams } from './resources';

/** The changes that need the server there and then. An installer's work goes through the queue instead. */
export function createCommands({ http, cache }) {
  // The screen shows the outcome by the time the button stops spinning. A refusal may also mean it is out of date.
  const changing =
    (request) =>
    async (...args) => {
      try {
        const result = await request(...args);
        await cache.reloadAll();
        return result;
      } catch (failure) {
        cache.outdateAll();
        throw failure;
      }
    };

  /** The server takes 500 meters at a time; each such group moves whole or not at all. */
  async function assign(meters, installerId) {
    for (const group of inGroupsOf(LIMITS.metersPerRequest, meters)) {
      await http.post('/assignments', {
        installerId,
        meters: group.map(({ serial, version }) => ({ serial, expectedVersion: version })),
      });
    }
  }

  return {
    registerBatch: changing((batch) => http.post('/batches', batch)),
    allocate: changing((serials, mapOrgId) => http.post('/allocations', { serials, mapOrgId })),
    assign: changing(assign),
    saveCustomer: changing((serial, customer) => http.put(`/meters/${serial}/customer`, customer)),
    review: changing(({ serial, version }, to, reason) =>
      http.post(`/meters/${serial}/transitions`, { to, expectedVersion: version, reason }),
    ),
    markChecked: changing((id) => http.post(`/refused-records/${id}/checked`)),
    addCompany: changing((company) => http.post('/organisations', company)),
    changeCompany: changing((id, change) => http.patch(`/organisations/${id}`, change)),
    invite: changing((person) => http.post('/users', person)),
    changeUser: changing((uid, change) => http.patch(`/users/${uid}`, change)),
    changeOwnSettings: changing((change) => http.patch('/me', change)),
    markRead: changing((id) => http.post(`/notifications/${id}/read`)),
    markAllRead: changing((upTo) => http.post('/notifications/read-all', { upTo })),
    firstMeters: async (filter) =>
      filter.statuses.length
        ? (await fetchPages(http, '/meters', asParams(filter), LIMITS.metersPerRequest)).items
        : [],
    checkSerials: (serials) => http.post('/batches/check', { serials }),
    geocode: (address) => http.post('/geocode', { address }),
    nextPendingSerial: async (uid) =>
      (await http.get(`/installers/${uid}`, { days: RECORD_PERIODS[0] })).nextPendingSerial,
    exportWork: (uid, days) => http.getBytes(`/installers/${uid}/work.xlsx`, { days }),
  };
}

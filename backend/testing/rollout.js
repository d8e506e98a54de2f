import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY } from '#rules';
import { caller, signIn } from './caller.js';

// All names and places here are made up.
export const CUSTOMER = {
  name: 'Chidinma Obiorah',
  accountNo: 'AC-7731-0042',
  address: '14 Lantern Close, Ikeja',
  lat: 6.6018,
  lng: 3.3515,
};

/** A JPEG unlike any other. */
export const newPhoto = (width = 32, height = 24) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();

export async function installForm(meter, record, photos) {
  const form = new FormData();
  const { serial, version } = meter;
  const { accountNo, lat, lng } = { ...CUSTOMER, accountNo: meter.customer?.accountNo ?? CUSTOMER.accountNo };
  const usual = {
    reading: 12.5,
    sealNo: randomUUID(),
    accountNo,
    lat,
    lng,
    accuracyM: 8,
    capturedAt: new Date().toISOString(),
  };
  form.append(
    'record',
    JSON.stringify({ meterSerial: serial, confirmedSerial: serial, expectedVersion: version, ...usual, ...record }),
  );
  for (const bytes of photos ?? [await newPhoto()])
    form.append('photos', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const move = (user, meter, to, more) =>
  user.post(`/meters/${meter.serial}/transitions`, { to, expectedVersion: meter.version, ...more });

export const install = async (installer, meter, record, photos) =>
  installer.post('/installations', await installForm(meter, record, photos));

export const asSeen = (meters) => [meters].flat().map(({ serial, version }) => ({ serial, expectedVersion: version }));

/** Corrects one meter or several, and gives all that changed. */
export const correct = async (user, kind, meters, more) =>
  (await user.post('/corrections', { kind, reason: 'A slip', meters: asSeen(meters), ...more })).items;

/** Saves the form of a meter's job, or of a waiting job, as it was loaded but for `changes`. */
export const edit = (supervisor, { serial, id, customer, note, plannedDate, revision }, changes) =>
  supervisor.put(serial ? `/meters/${serial}/customer` : `/jobs/${id}`, {
    ...customer,
    note,
    plannedDate,
    expectedRevision: revision,
    ...changes,
  });

export const reread = (user, { serial }) => user.get(`/meters/${serial}`);

const ROUTES = {
  registered: [],
  allocated: ['allocated'],
  assigned: ['allocated', 'assigned'],
  in_progress: ['allocated', 'assigned', 'in_progress'],
  failed: ['allocated', 'assigned', 'in_progress', 'failed'],
  installed: ['allocated', 'assigned', 'in_progress', 'installed'],
  verified: ['allocated', 'assigned', 'in_progress', 'installed', 'verified'],
  rejected: ['allocated', 'assigned', 'in_progress', 'installed', 'rejected'],
};

/**
 * Sets up a utility through the API. `supervisor`, `installer` and `colleague` work for `company`;
 * `rivalSupervisor` and `rivalInstaller` for `rival`. `backend` is `{ url, setupToken(), codeFor(email) }`.
 */
export async function startRollout(backend, { timeZone = 'Africa/Lagos' } = {}) {
  const first = { displayName: 'Sade Staffer', email: 'sade@utility.example' };
  await caller(backend.url).post('/setup', {
    token: await backend.setupToken(),
    utilityName: 'Lagoon Power',
    timeZone,
    ...first,
  });
  const staff = await signIn(backend, first.email);

  async function join(displayName, role, orgId) {
    const email = `${displayName.toLowerCase().replace(/\W+/g, '.')}@people.example`;
    await staff.post('/users', { displayName, email, role, orgId });
    return signIn(backend, email);
  }

  const company = await staff.post('/organisations', { name: 'Brightline Metering' });
  const rival = await staff.post('/organisations', { name: 'Copperleaf Meters' });
  const people = {
    supervisor: await join('Musa Foreman', 'map_user', company.id),
    installer: await join('Ife Fitter', 'installer', company.id),
    colleague: await join('Jide Joiner', 'installer', company.id),
    rivalSupervisor: await join('Rita Rival', 'map_user', rival.id),
    rivalInstaller: await join('Remi Rival', 'installer', rival.id),
  };

  let registered = 0;
  async function register(count) {
    const serials = Array.from({ length: count }, () => `04${String((registered += 1)).padStart(9, '0')}`);
    await staff.post('/batches', { manufacturer: 'Voltaic Works', reference: 'VW-1', model: 'VW100', serials });
    return serials;
  }

  /** A new meter in a company's stock, with no job. */
  async function spareMeter(mapOrgId = company.id) {
    return (await staff.post('/allocations', { serials: await register(1), mapOrgId })).items[0];
  }

  /** A new meter, taken to `status` by the people entitled to. It has a customer once allocated. */
  async function meterIn(
    status,
    { supervisor = people.supervisor, installer = people.installer, customer, record } = {},
  ) {
    const [serial] = await register(1);
    // A second job on one account would be flagged.
    const accountNo = registered === 1 ? CUSTOMER.accountNo : `AC-${serial}`;
    const steps = {
      async allocated() {
        await staff.post('/allocations', { serials: [serial], mapOrgId: supervisor.orgId });
        return supervisor.put(`/meters/${serial}/customer`, { ...CUSTOMER, accountNo, ...customer });
      },
      assigned: (meter) => move(supervisor, meter, 'assigned', { installerId: installer.uid }),
      in_progress: (meter) => move(installer, meter, 'in_progress'),
      failed: (meter) => move(installer, meter, 'failed', { reason: 'customer_absent' }),
      installed: async (meter) => (await install(installer, meter, record)).meter,
      verified: (meter) => move(staff, meter, 'verified'),
      rejected: (meter) => move(staff, meter, 'rejected', { reason: 'The seal is not in the photo.' }),
    };
    let meter = await staff.get(`/meters/${serial}`);
    for (const step of ROUTES[status]) meter = await steps[step](meter);
    return meter;
  }

  /** A job that was assigned some days ago, so that work on it can be dated before now. Needs a stand-in. */
  async function olderJob(options) {
    backend.setClock(Date.now() - 5 * DAY);
    return meterIn('assigned', options).finally(() => backend.setClock(Date.now()));
  }

  return { staff, company, rival, ...people, join, register, spareMeter, meterIn, olderJob };
}

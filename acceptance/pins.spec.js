import { Readable } from 'node:stream';
import { CUSTOMER } from '#testing/rollout.js';
import { importAddresses } from '../backend/features/geocoding/import.js';
import { expect, test } from './fixtures.js';

const HOUSE = { lat: 6.6, lng: 3.35 };
const OLD_PIN = { lat: CUSTOMER.lat, lng: CUSTOMER.lng };
const importHouse = ({ platform }) =>
  importAddresses(platform, Readable.from([Buffer.from('LON,LAT,NUMBER,STREET,CITY\n3.35,6.6,14,BEACON ST,Ikeja\n')]));

async function openCustomer(rollout, open) {
  const { serial } = await rollout.meterIn('assigned');
  const app = await open(rollout.supervisor, `/meters/${serial}`, { viewport: { width: 360, height: 640 } });
  return { app, serial, customer: async () => (await rollout.staff.get(`/meters/${serial}`)).customer };
}

async function save(app) {
  await app.tap('Save details');
  await expect(app.button('Save details')).toBeHidden();
}

test('an address in the data sets the pin; one that is not gets no pin, and a request to place one', async ({
  rollout,
  backend,
  open,
}) => {
  await importHouse(backend);
  const [serial] = await rollout.register(1);
  await rollout.staff.post('/allocations', { serials: [serial], mapOrgId: rollout.company.id });
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  await app.fill({ Address: '14 Beacon Street', 'Customer name': CUSTOMER.name, 'Account number': '1' });
  await expect(app.field('Latitude')).toHaveValue('6.6');

  await app.fill({ Address: '5 Nowhereabouts Passage' });
  await app.tap('Save details');
  await expect(app.text(/^This address was not found\. Place the pin/)).toBeVisible();
  const customer = async () => (await rollout.staff.get(`/meters/${serial}`)).customer;
  await expect.poll(customer).toMatchObject({ address: '5 Nowhereabouts Passage', lat: null });

  await app.page.locator('.pin-map').click({ position: { x: 220, y: 100 } });
  await expect(app.field('Latitude')).toHaveValue(/^6\./);
  await app.tap('Save details');
  await expect(app.button('Assign')).toBeVisible();
  expect((await customer()).lat).toBeCloseTo(6.6, 2);
});

test('a changed address is not saved with the old pin until that is kept', async ({ rollout, open }) => {
  const { app, customer } = await openCustomer(rollout, open);
  await app.fill({ Address: '3 Ring Road, Ibadan' });
  await app.tap('Save details');
  await expect(app.text(/^Not saved: the address has changed/)).toBeInViewport();
  expect(await customer()).toMatchObject({ address: CUSTOMER.address });
  await app.tap('Keep this pin');
  await app.fill({ Address: '4 Ring Road, Ibadan' });
  await app.tap('Keep this pin');
  await save(app);
  expect(await customer()).toMatchObject({ address: '4 Ring Road, Ibadan', ...OLD_PIN });
});

test('a failed lookup is tried again on saving', async ({ rollout, backend, open }) => {
  await importHouse(backend);
  const { app, customer } = await openCustomer(rollout, open);
  await app.page.route('**/geocode', (route) => route.abort());
  await app.fill({ Address: '\u200E١٤ Beacon Street', 'Account number': '1' });
  await expect(app.button('Look up again')).toBeVisible();
  await app.page.unroute('**/geocode');
  await save(app);
  expect(await customer()).toMatchObject({ address: '14 Beacon Street', ...HOUSE });
});

test('saving a note leaves a colleague’s address and pin alone', async ({ rollout, backend, open }) => {
  await importHouse(backend);
  const { app, serial } = await openCustomer(rollout, open);
  await app.fill({ 'Note for the installer': 'Blue gate' });
  const placed = { address: '14 Beacon Street', lat: 6.61, lng: 3.36 };
  await rollout.supervisor.call('PUT', `/meters/${serial}/customer`, { ...CUSTOMER, ...placed });
  await expect(app.field('Latitude')).toHaveValue('6.61');
  await app.field('Address').click();
  await save(app);
  expect(await rollout.staff.get(`/meters/${serial}`)).toMatchObject({ customer: placed, note: 'Blue gate' });
});

test('a place typed key by key into Latitude becomes the pin', async ({ rollout, open }) => {
  const { app, customer } = await openCustomer(rollout, open);
  const places = [
    ['6.6118, 3.3615', 6.6118, 3.3615],
    [`7°30'00.0"N 3°45'00.0"E`, 7.5, 3.75],
    ['https://maps.google.com/?q=6.25,3.125', 6.25, 3.125],
    ['6FR5J922+PH', 6.6018125, 3.3514375],
  ];
  for (const [typed, lat, lng] of places) {
    await app.field('Latitude').clear();
    await app.field('Latitude').pressSequentially(typed);
    await expect(app.field('Longitude')).toHaveValue(String(lng));
    await save(app);
    await expect(app.field('Latitude')).toHaveValue(String(lat));
    expect(await customer()).toMatchObject({ lat, lng });
  }
});

test('0, 0, a short link and a short plus code are refused with their cause', async ({ rollout, open }) => {
  const { app, customer } = await openCustomer(rollout, open);
  const refusals = { '0, 0': /ocean/, 'https://maps.app.goo.gl/AbC': /short link/, 'J922+PH Ikeja': /too short/ };
  for (const [Latitude, cause] of Object.entries(refusals)) {
    await app.fill({ Latitude });
    await app.tap('Save details');
    await expect(app.text(cause).last()).toBeInViewport();
  }
  expect(await customer()).toMatchObject(OLD_PIN);
});

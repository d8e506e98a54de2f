import { CUSTOMER, move } from '#testing/rollout.js';
import { countTaps } from './count-taps.js';
import { expect, test } from './fixtures.js';

// A Thursday morning, in Lagos.
const [TODAY, TOMORROW] = ['2025-05-08', '2025-05-09'];
const NOW = Date.parse(`${TODAY}T08:10+01:00`);
const AT_NOW = { prepare: (page) => page.clock.setSystemTime(NOW) };
const [SOUTH, NORTH] = [0, 0.2].map((degrees) => ({ lat: CUSTOMER.lat + degrees, lng: CUSTOMER.lng }));

test.beforeEach(({ backend }) => backend.setClock(NOW));

/** Today Ife has two jobs near Jide and two near Nneka, and one more tomorrow. Obi has none, and is off. */
async function sickDay({ meterIn, join, company, supervisor, colleague }) {
  const nneka = await join('Nneka North', 'installer', company.id);
  const obi = await join('Obi Away', 'installer', company.id);
  await supervisor.patch(`/users/${obi.uid}`, { offUntil: TODAY });
  const startAt = async (installer, location) =>
    move(installer, await meterIn('assigned', { installer }), 'in_progress', { location });
  await startAt(colleague, SOUTH);
  await startAt(nneka, NORTH);
  const job = (address, place, plannedDate) => meterIn('assigned', { customer: { address, ...place, plannedDate } });
  const first = await job('1 South Street', SOUTH, TODAY);
  await job('2 South Street', SOUTH, TODAY);
  await job('3 North Street', NORTH, TODAY);
  await job('4 North Street', NORTH, TODAY);
  await job('5 North Street', NORTH, TOMORROW);
  return { nneka, first };
}

const housesOf = async (installer) =>
  (await installer.get('/meters?status=assigned')).items.map(({ customer }) => parseInt(customer.address));

test('a sick day is handed over from the board in at most 6 taps', async ({ rollout, open }) => {
  const { supervisor, installer, colleague } = rollout;
  const { nneka, first } = await sickDay(rollout);
  const app = await open(supervisor, '/installers', AT_NOW);
  const taps = await countTaps(app);
  await app.item('installer-Ife Fitter').click();
  await app.region('Who').getByRole('button', { name: 'Off until…' }).click();
  await app.tap('Mark as off');
  await expect(app.dialog()).toContainText('To collect: 4 meters from Ife Fitter’s van.');
  await app.tap('Hand over 4 jobs');
  await expect(app.toast()).toContainText('4 jobs handed over to Jide Joiner');
  expect(await taps()).toBe(4);
  expect(await Promise.all([colleague, nneka, installer].map(housesOf))).toEqual([[1, 2], [3, 4], [5]]);

  const pages = [];
  for (const user of [colleague, supervisor]) pages.push(await open(user, `/meters/${first.serial}`, AT_NOW));
  for (const page of pages) await expect(page.text('Still in Ife Fitter’s van')).toBeVisible();
  await move(colleague, await colleague.get(`/meters/${first.serial}`), 'in_progress');
  for (const page of pages) await expect(page.text('Still in Ife Fitter’s van')).toBeHidden();
});

test('the supervisor takes all jobs, leaves someone out, and is warned of a start', async ({ rollout, open }) => {
  const { supervisor, installer } = rollout;
  const { nneka, first } = await sickDay(rollout);
  const app = await open(supervisor, `/installers/${installer.uid}`, AT_NOW);
  await app.tap('Hand over');
  await app.choice('All open jobs (5)').click();
  await app.tap('Leave out Jide Joiner');
  await app.tap('Leave out Nneka North');
  await expect(app.dialog()).toContainText('Nobody is left to take them');
  await expect(app.button('Hand over 5 jobs')).toBeDisabled();
  await app.tap('Bring back Nneka North');
  await move(installer, first, 'in_progress');
  await expect(app.dialog()).toContainText('Ife Fitter has started 1 of these.');
  await app.tap('Hand over 5 jobs');
  await expect(app.toast()).toContainText('5 jobs handed over to Nneka North.');
  expect(await housesOf(nneka)).toEqual([1, 2, 3, 4, 5]);
});

test('a handover that stops part-way says how far it got, and keeps the choices', async ({
  backend,
  rollout,
  open,
}) => {
  const { supervisor, installer, colleague } = rollout;
  const { nneka } = await sickDay(rollout);
  const app = await open(supervisor, `/installers/${installer.uid}`, AT_NOW);
  await app.tap('Hand over');
  await app.tap('2 South Street goes to Jide Joiner. Change');
  await app.choice(/Nneka North/).click();

  const jidesShare = backend.switchboard.hold(/POST \/assignments/);
  await app.tap('Hand over 4 jobs');
  await jidesShare.reached;
  backend.switchboard.fail(/POST \/assignments/);
  jidesShare.release();
  await expect(app.dialog()).toContainText('1 meter went through. For the other 3 meters:');
  await app.tap('Hand over 3 jobs');
  await expect(app.dialog()).toBeHidden();
  expect(await Promise.all([colleague, nneka].map(housesOf))).toEqual([[1], [2, 3, 4]]);
});

test('jobs can be kept with their holder, and given away after all', async ({ rollout, open }) => {
  const { supervisor, installer, colleague } = rollout;
  const { nneka } = await sickDay(rollout);
  const app = await open(supervisor, `/installers/${installer.uid}`, AT_NOW);
  await app.tap('Hand over');
  for (const house of [1, 2]) {
    await app.tap(`${house} South Street goes to Jide Joiner. Change`);
    await app.tap('Keep with Ife Fitter');
  }
  await app.tap('2 South Street stays with Ife Fitter. Change');
  await app.choice(/Jide Joiner/).click();
  await app.tap('Hand over 3 jobs');
  await expect(app.dialog()).toBeHidden();
  expect(await Promise.all([colleague, nneka, installer].map(housesOf))).toEqual([[2], [3, 4], [1, 5]]);
});

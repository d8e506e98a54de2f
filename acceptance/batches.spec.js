import { expect, goOffline, goOnline, test } from './fixtures.js';

const BATCH = { Manufacturer: 'Voltaic Works', 'Batch reference': 'VW-7', Model: 'VW100' };
const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const serialsOf = async ({ staff }) => (await staff.get('/meters')).items.map(({ serial }) => serial).sort();

test('a pasted list that holds 4.51235E+10 is refused, with the line and the cause', async ({ rollout, open }) => {
  const app = await open(rollout.staff, '/batches/new');
  await app.fill({ ...BATCH, Serials: 'Serial\n04123456784\n4.51235E+10' });
  const refusal = app.text(/Line 3, “4\.51235E\+10”: A spreadsheet has shortened this serial/).last();
  await expect(refusal).toBeVisible();
  await Promise.all([app.page.waitForResponse((response) => response.status() === 422), app.tap('Register')]);
  await expect(refusal).toBeVisible();
  expect((await rollout.staff.get('/meters')).items).toEqual([]);
});

test('duplicates are listed by line, stay listed while they are fixed, and can be left out', async ({
  rollout,
  open,
}) => {
  const [first, second] = await rollout.register(2);
  const fresh = `09${first.slice(2)}`;
  const app = await open(rollout.staff, '/batches/new', SMALL_PHONE);
  await app.fill({ ...BATCH, Serials: [first, fresh, second, fresh].join('\n') });
  await expect(
    app.text(/^Line 1, .*Already registered\.\sLine 3, .*Already registered\.\sLine 4, .*Also on line 2\.$/),
  ).toBeVisible();
  await app.tap('Register');
  await expect(app.text(/^Duplicate serials/)).toBeInViewport({ ratio: 1 });
  await expect(app.text(/ready to register/)).toBeHidden();
  await app.page.route('**/batches/check', (route) => route.abort());
  await app.fill({ Serials: [fresh, second, fresh].join('\n') });
  await expect(app.text(/could not be checked/)).toBeVisible();
  await expect(app.text(/^Line 2, .*Already registered/)).toBeVisible();

  await app.page.unroute('**/batches/check');
  await app.tap('Check again');
  await app.tap('Leave out 2 duplicates');
  await expect(app.text('1 serial ready to register')).toBeVisible();
  await app.tap('Register');
  await expect(app.text('Batch VW-7 is registered with 1 meter.')).toBeVisible();
  expect(await serialsOf(rollout)).toEqual([first, second, fresh]);
});

test('a serial that a colleague registers after the preview turns from ready to duplicate', async ({
  rollout,
  open,
}) => {
  const app = await open(rollout.staff, '/batches/new');
  await app.fill({ ...BATCH, Serials: '04520000001\n04520000002' });
  await expect(app.text('2 serials ready to register')).toBeVisible();
  await rollout.staff.post('/batches', { manufacturer: 'V', reference: '1', model: 'V', serials: ['04520000002'] });
  await app.tap('Register');
  await expect(app.text('Line 2, “04520000002”: Already registered.')).toBeVisible();
  await expect(app.text(/ready to register/)).toBeHidden();
});

test('doubtful lines are registered only once they are confirmed', async ({ rollout, open }) => {
  const app = await open(rollout.staff, '/batches/new', SMALL_PHONE);
  await app.fill({ ...BATCH, Serials: '04520000001\n4510000002\n0452000O002\n04520000003\nABCDEFGH' });
  await expect(app.text('3 lines to check')).toBeVisible();
  await app.tap('Register');
  await expect(app.dialog()).toContainText(/Line 2.*10 characters.*Line 3.*letter.*Line 5.*left out/s);
  expect(await serialsOf(rollout)).toEqual([]);
  await app.tap('Register anyway');
  await expect(app.text('Batch VW-7 is registered with 4 meters.')).toBeVisible();
});

test('a list typed with no signal is checked when the signal is back', async ({ rollout, open }) => {
  const app = await open(rollout.staff, '/batches/new');
  await goOffline(app);
  await app.fill({ Serials: '04520000001' });
  await expect(app.text(/could not be checked/)).toBeVisible();
  await goOnline(app);
  await expect(app.text('1 serial ready to register')).toBeVisible();
});

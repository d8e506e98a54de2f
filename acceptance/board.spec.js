import { install, move } from '#testing/rollout.js';
import { expect, goOffline, test } from './fixtures.js';

const LAPTOP = { width: 1366, height: 800 };
// A Friday, in Lagos.
const TODAY = '2025-05-02';
const at = (time) => Date.parse(`${TODAY}T${time}+01:00`);
const FOR_TODAY = { customer: { plannedDate: TODAY } };

test.beforeEach(({ backend }) => backend.setClock(at('07:00')));

/** Opens the app with its clock, and the server's, at a time of that Friday. */
function openAt({ backend, open }, time, user, path, options) {
  backend.setClock(at(time));
  return open(user, path, { ...options, prepare: (page) => page.clock.setSystemTime(at(time)) });
}

const line = (app, name) => app.item(`installer-${name}`).getByRole('button');

test('the board follows a working day live, and its totals filter it', async ({ rollout, backend, open }) => {
  const { supervisor, installer, meterIn } = rollout;
  const jobs = [];
  while (jobs.length < 3) jobs.push(await meterIn('assigned', FOR_TODAY));
  const app = await openAt({ backend, open }, '08:10', supervisor, '/installers', { viewport: LAPTOP });
  const ife = line(app, 'Ife Fitter');
  await installer.listen();
  await expect(ife).toHaveAccessibleName(/Not started Online now 0 done 0 failed 3 left/);
  await expect(line(app, 'Jide Joiner')).toContainText(/No jobs.*No work today/);

  const started = await move(installer, jobs[0], 'in_progress');
  await expect(ife).toContainText(/On a job \d min, Ikeja/);
  await install(installer, started, { capturedAt: started.startedAt });
  await move(installer, await move(installer, jobs[1], 'in_progress'), 'failed', { reason: 'customer_absent' });
  await expect(ife).toHaveAccessibleName(
    /Between jobs \d min, Ikeja Online now 1 done 1 failed 1 left 1 open 1 installed or verified 1 still failed/,
  );

  await app.choice('Need attention: 1').click();
  await expect(app.item(/^installer-/)).toHaveText([/Jide Joiner/]);
  await app.choice('Working: 1').click();
  await expect(app.item(/^installer-/)).toHaveText([/Ife Fitter/]);
  await app.tap('Rework (1)');
  await expect(app.text(/Customer absent/i).first()).toBeVisible();
});

test('fifteen fit on a laptop, and none moves when a profile opens beside them', async ({ rollout, backend, open }) => {
  for (let number = 10; number < 23; number += 1) await rollout.join(`Hand ${number}`, 'installer', rollout.company.id);
  const app = await openAt({ backend, open }, '09:00', rollout.supervisor, '/installers', { viewport: LAPTOP });
  const last = line(app, 'Jide Joiner');
  await expect(app.item(/^installer-/)).toHaveCount(15);
  await expect(last).toBeInViewport({ ratio: 1 });
  const { y } = await last.boundingBox();
  await last.click();
  await expect(app.region('Needs action')).toContainText('No work today');
  expect((await last.boundingBox()).y).toBe(y);
  await app.tap('Full board');
  await expect(app.region('Needs action')).toBeHidden();
  await last.click();
  await app.tap('Assign jobs: No work today');
  await expect(app.page.getByRole('heading', { level: 1 })).toHaveText('Stock');
});

test('“Handled” quiets a reason for a colleague, until it is undone or gets worse', async ({
  rollout,
  backend,
  open,
}) => {
  const { supervisor, installer, meterIn, join, company } = rollout;
  await meterIn('assigned', FOR_TODAY);
  const deputy = await join('Dayo Deputy', 'map_user', company.id);
  const board = await openAt({ backend, open }, '12:40', deputy, '/installers');
  const profile = await openAt({ backend, open }, '12:40', supervisor, `/installers/${installer.uid}`);
  const row = board.item('installer-Ife Fitter');
  async function handle() {
    await expect(row).toContainText('No contact yet');
    await profile.tap('Handled…: No contact yet');
    await profile.tap('Handled until 14:00');
    await expect(profile.region('Needs action')).toContainText('Handled until 14:00, by Musa Foreman.');
    await expect(row).not.toContainText('No contact yet');
  }
  await handle();
  await profile.tap('Undo handled: No contact yet');
  await handle();
  await meterIn('assigned', FOR_TODAY);
  await expect(row).toContainText('No contact yet');
});

test('working hours and an absence change the board and the profile at once', async ({ rollout, backend, open }) => {
  const { supervisor, colleague } = rollout;
  const board = await openAt({ backend, open }, '07:10', supervisor, '/installers');
  const profile = await openAt({ backend, open }, '07:10', supervisor, `/installers/${colleague.uid}`);
  await expect(board.choice('Need attention: 0')).toBeVisible();
  await board.tap('Working hours: Mon–Fri, 08:00–17:00');
  await board.field('Work starts').selectOption('18:00');
  await board.tap('Save hours');
  await expect(board.dialog()).toContainText('Work must end after it starts');
  await board.field('Work starts').selectOption('07:00');
  await board.page.getByRole('checkbox', { name: 'Saturday' }).click();
  await board.tap('Save hours');
  await expect(board.button('Working hours: Mon–Sat, 07:00–17:00')).toBeVisible();
  await expect(board.choice('Need attention: 2')).toBeVisible();

  await profile.tap('Off until…: No work today');
  await profile.dialog().getByRole('radio', { name: 'Tomorrow' }).click();
  await profile.tap('Mark as off');
  await expect(board.item('installer-Jide Joiner')).toContainText('Off until Saturday');
  await expect(board.choice('Need attention: 1')).toBeVisible();
  await profile.tap('Off until…');
  await profile.choice('Not off').click();
  await profile.tap('Mark as back');
  await expect(board.choice('Need attention: 2')).toBeVisible();
});

test('all of seven stuck jobs can be reached', async ({ rollout, backend, open }) => {
  for (let count = 0; count < 7; count += 1) await rollout.meterIn('in_progress');
  const app = await openAt({ backend, open }, '10:00', rollout.supervisor, `/installers/${rollout.installer.uid}`);
  await app.tap('Show all 7 stuck jobs');
  await expect(app.region('Needs action').getByRole('button', { name: /^Reassign \d/ })).toHaveCount(7);
});

test('a supervisor’s own lack of signal makes nobody late', async ({ rollout, backend, open }) => {
  await rollout.meterIn('assigned', FOR_TODAY);
  const app = await openAt({ backend, open }, '08:10', rollout.supervisor, '/installers', { viewport: LAPTOP });
  await rollout.installer.listen();
  // Coming online moves the line.
  await expect(line(app, 'Ife Fitter')).toHaveAccessibleName(/Not started Online now/);
  await line(app, 'Ife Fitter').click();
  await expect(app.region('Who')).toContainText('Not started');
  await expect(app.connection()).toHaveText('Live');
  await goOffline(app);
  await app.page.clock.setSystemTime(at('13:30'));
  await expect(app.text('Showing saved data from 5 h ago.')).toBeVisible({ timeout: 60_000 });
  await expect(line(app, 'Ife Fitter')).not.toHaveAccessibleName(/Late to start/);
  await expect(app.region('Needs action')).not.toContainText('Late to start');
});

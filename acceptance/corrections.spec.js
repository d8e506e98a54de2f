import { correct, CUSTOMER, install, move } from '#testing/rollout.js';
import { expect, test } from './fixtures.js';

const SMALL = { viewport: { width: 360, height: 640 } };
const meterOf = ({ staff }, serial) => staff.get(`/meters/${serial}`);

async function spare({ register, staff, company }) {
  const serials = await register(1);
  await staff.post('/allocations', { serials, mapOrgId: company.id });
  return serials[0];
}

async function begin(app, action) {
  await app.tap('Correct a mistake');
  await app.tap(new RegExp(`^\\W*${action}`));
}

async function pickFromJob(app, { serial }) {
  await app.choice('Another job’s meter').click();
  await app.choice(new RegExp(serial)).click();
  await app.tap(`Go on with ${serial}`);
}

async function confirm(app, action, reason = 'Entered by mistake') {
  await app.fill({ Reason: reason });
  await app.dialog().getByRole('button', { name: action, exact: true }).click();
  await expect(app.dialog()).toBeHidden();
}

test('unassigning needs a reason, warns of started work, and shows live in the profile', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const profile = await open(rollout.staff, `/installers/${rollout.installer.uid}`);
  const app = await open(rollout.supervisor, `/meters/${serial}`, SMALL);
  await begin(app, 'Unassign');
  await expect(app.dialog().getByText(/Ife Fitter has started 1 job/)).toBeInViewport();
  await app.tap('Unassign');
  await expect(app.dialog().getByText('Say why.')).toBeInViewport();
  await confirm(app, 'Unassign');
  await expect(app.region('History')).toContainText(/Unassigned.*Entered by mistake.*By Musa Foreman/);
  await expect(profile.region('Activity')).toContainText(/Unassigned.*Entered by mistake/);
  expect(await meterOf(rollout, serial)).toMatchObject({ status: 'allocated', customer: CUSTOMER });
});

test('a released job waits in Stock, is edited, cancelled, reopened and given a meter', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('allocated');
  const next = await spare(rollout);
  const app = await open(rollout.supervisor, '/stock');
  await app.select(serial);
  await begin(app, 'Release the job');
  await confirm(app, 'Release the job');

  await app.choice('Waiting for a meter').click();
  await app.tap(new RegExp(CUSTOMER.name));
  await app.fill({ Area: 'Allen' });
  await app.tap('Save details');
  await app.tap('Cancel job');
  await expect(app.text(/^Cancelled by Musa Foreman/)).toBeVisible();
  await app.tap('Reopen the job');
  await app.tap('Give it a meter');
  await app.choice(new RegExp(next)).click();
  await app.tap(`Use ${next}`);
  await expect(app.page).toHaveURL(new RegExp(next));
  expect((await meterOf(rollout, next)).customer).toMatchObject({ ...CUSTOMER, area: 'Allen' });
  expect((await meterOf(rollout, serial)).customer).toBeNull();
});

test('after “Meter faulty”, Change meter comes first, and withdraws the faulty one', async ({ rollout, open }) => {
  const started = await rollout.meterIn('in_progress');
  const { serial } = await move(rollout.installer, started, 'failed', { reason: 'meter_faulty' });
  const next = await spare(rollout);
  const phone = await open(rollout.installer, '/jobs');
  const app = await open(rollout.supervisor, `/meters/${serial}`, SMALL);
  await expect(app.button(/Change meter|Assign again/)).toContainText(['Change meter', 'Assign again']);
  await app.tap('Change meter');
  await app.choice(new RegExp(next)).click();
  await app.tap(`Go on with ${next}`);
  await expect(app.dialog()).toContainText(`takes ${next}, and is assigned to Ife Fitter again`);
  await confirm(app, 'Change meter', 'Dead display');

  await expect(app.toast()).toContainText(`${serial} is withdrawn.`);
  await expect(app.page).toHaveURL(new RegExp(next));
  await expect(app.region('History')).toContainText(`Meter faultyOn meter ${serial}`);
  await expect(phone.item(`job-${next}`)).toContainText('Assigned');
  expect(await meterOf(rollout, serial)).toMatchObject({ withdrawn: true, customer: null });
});

test('two open jobs exchange their meters, with a warning of unsaved typing', async ({ rollout, open }) => {
  const first = await rollout.meterIn('assigned');
  const second = await rollout.meterIn('assigned', { customer: { name: 'Tunde Madeup' } });
  const app = await open(rollout.supervisor, `/meters/${first.serial}`);
  await app.fill({ Area: 'Allen' });
  await begin(app, 'Change meter');
  await pickFromJob(app, second);
  await expect(app.dialog().getByText(/^The details that you typed will be lost/)).toBeInViewport();
  await expect(app.dialog()).toContainText(`The job for Tunde Madeup takes ${first.serial}.`);
  await confirm(app, 'Change meter');
  expect((await meterOf(rollout, first.serial)).customer.name).toBe('Tunde Madeup');
});

test('staff recall, withdraw and reinstate a selection, and the company keeps its job', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('allocated');
  const [registered] = await rollout.register(1);
  const supervisor = await open(rollout.supervisor, `/meters/${serial}`);
  const app = await open(rollout.staff, '/meters');
  async function correctBoth(action, offered = action) {
    for (const one of [serial, registered]) await app.select(one);
    await begin(app, offered);
    await confirm(app, action);
  }

  await correctBoth('Recall', 'Recall \\(1 of 2\\)');
  await supervisor.tap('Open the job');
  await expect(supervisor.region('History')).toContainText('Recalled');

  await correctBoth('Withdraw');
  await expect(app.text('No meters here')).toBeVisible();
  await app.choice('Withdrawn').click();
  await correctBoth('Reinstate');
  expect((await rollout.staff.get('/dashboard')).counts).toMatchObject({ registered: 2, allocated: 0 });
});

test('a correction whose meter a colleague moves first says so, and changes nothing', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('in_progress');
  const app = await open(rollout.supervisor, `/meters/${meter.serial}`);
  await begin(app, 'Withdraw');
  await install(rollout.installer, meter);
  await expect(app.dialog()).toContainText(`1 meter changed meanwhile, and is left out: ${meter.serial}.`);
  await expect(app.button('Withdraw')).toBeDisabled();
});

test('an exchange warns that it sends a faulty meter out again', async ({ rollout, open }) => {
  const started = await rollout.meterIn('in_progress');
  const { serial } = await move(rollout.installer, started, 'failed', { reason: 'meter_faulty' });
  const other = await rollout.meterIn('assigned', { customer: { name: 'Tunde Madeup' } });
  const app = await open(rollout.supervisor, `/meters/${serial}`, SMALL);
  await app.tap('Change meter');
  await pickFromJob(app, other);
  await expect(app.dialog().getByText(`${serial} was reported faulty, and would go to Tunde Madeup.`)).toBeInViewport();
});

test('no open sheet acts on the job that a colleague has since put on its meter', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('assigned');
  const other = await rollout.meterIn('assigned', { customer: { name: 'Tunde Madeup' } });
  const app = await open(rollout.supervisor, `/meters/${serial}`);
  async function overtake(action) {
    const button = app.dialog().getByRole('button', { name: action, exact: true });
    await expect(button).toBeVisible();
    await correct(rollout.supervisor, 'change_meter', await meterOf(rollout, serial), { replacement: other.serial });
    await expect(app.dialog()).toContainText(new RegExp(`changed meanwhile, and \\w+ left out: ${serial}`));
    await expect(button).toBeDisabled();
    await app.page.keyboard.press('Escape');
  }

  await begin(app, 'Unassign');
  await expect(app.dialog()).toContainText(`1 job, for ${CUSTOMER.name}`);
  await overtake('Unassign');
  await begin(app, 'Change meter');
  await pickFromJob(app, other);
  await overtake('Change meter');
  await app.tap('Reassign');
  await overtake('Choose an installer');
});

test('a typed reason for rejecting outlives the installer’s correction', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('installed');
  const app = await open(rollout.staff, `/meters/${serial}`);
  await app.tap('Reject');
  await app.fill({ Reason: 'The seal is not in the photo.' });
  const phone = await open(rollout.installer, `/meters/${serial}`);
  await phone.tap('Correct the record');
  await phone.fill({ 'Initial reading': '99' });
  await phone.tap('Save correction');
  await expect(app.dialog()).toBeHidden();
  await app.tap('Reject');
  await expect(app.field('Reason')).toHaveValue('The seal is not in the photo.');
});

test('“may already be on a wall” shows on the meter until it is checked', async ({ rollout, open }) => {
  const meter = await rollout.meterIn('in_progress');
  await move(rollout.supervisor, meter, 'assigned', { installerId: rollout.colleague.uid });
  const app = await open(rollout.supervisor, `/meters/${meter.serial}`);
  await expect(install(rollout.installer, meter)).rejects.toMatchObject({ status: 409 });
  const warning = app.text(`${meter.serial} may already be on a wall`);
  await expect(warning).toBeInViewport();
  await app.tap('Mark as checked');
  await expect(warning).toBeHidden();
});

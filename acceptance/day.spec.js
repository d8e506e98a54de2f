import { dayIn, MINUTE, shiftDay } from '#rules';
import { CUSTOMER, install, move, startRollout } from '#testing/rollout.js';
import { expect, goOffline, goOnline, statusOf, test } from './fixtures.js';

const LAPTOP = { width: 1366, height: 800 };

/** A utility in the time zone where it is now between noon and one. */
async function atMidday(backend) {
  const west = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${west < 0 ? '' : '+'}${west}`;
  return { ...(await startRollout(backend, { timeZone })), today: dayIn(Date.now(), timeZone) };
}

async function visit(installer, meter, startedAgo, minutes) {
  const startedAt = Date.now() - startedAgo * MINUTE;
  const location = { lat: CUSTOMER.lat, lng: CUSTOMER.lng, accuracyM: 9, at: new Date(startedAt).toISOString() };
  const started = await move(installer, meter, 'in_progress', { location });
  await install(installer, started, { capturedAt: new Date(startedAt + minutes * MINUTE).toISOString() });
}

test('one installer’s whole day, followed from the board and the profile with no reload', async ({ backend, open }) => {
  const { supervisor, installer, olderJob, today } = await atMidday(backend);
  const jobs = [];
  for (const [index, days] of [-1, 0, 0, 0, 1].entries()) {
    const place = { address: `${index + 1} Palm Street, Ikeja`, lat: CUSTOMER.lat + index / 100 };
    jobs.push(await olderJob({ customer: { ...place, plannedDate: shiftDay(today, days) } }));
  }
  const [yesterdays, first, second, third] = jobs;
  await visit(installer, yesterdays, 24 * 60, 35);

  const desk = await open(supervisor, '/installers', { viewport: LAPTOP });
  const row = desk.item('installer-Ife Fitter');
  await row.getByRole('button').first().click();
  const stops = desk.item(/^stop-/);
  const figures = (name) => desk.region('Today').getByRole('group', { name });
  await expect(figures('0 done, 0 failed, 3 left')).toBeVisible();
  await expect(stops).toHaveText([/^1Next2 Palm/, /^2Assigned3 Palm/, /^3Assigned4 Palm/]);
  await expect(desk.region('Today')).toContainText('Tomorrow1 job planned');

  await visit(installer, first, 120, 40);
  await expect(stops).toHaveText([/^1Installed.* · 40 min.*Sent /, /^2Next/, /^3Assigned/]);

  const phone = await open(installer, '/jobs');
  await phone.item(`job-${second.serial}`).click();
  await phone.tap('Start');
  for (const place of [row, desk.region('Who')]) await expect(place).toContainText('On a job');
  await expect(stops).toHaveText([/^1Installed/, /^2In progressSince/, /^3Next/]);
  await expect(desk.region('Today')).toContainText(/8\d min between jobs/);

  await phone.tap('Report failure');
  await phone.field('Reason').selectOption({ index: 1 });
  await phone.tap('Send report');
  await expect(figures('1 done, 1 failed, 1 left')).toBeVisible();
  await expect(row).not.toContainText('On a job');

  await phone.tap('Back');
  await goOffline(phone);
  await phone.item(`job-${third.serial}`).click();
  await phone.tap('Start');
  await phone.submitInstallation(third.serial);
  await expect(stops.last()).toContainText('Next');
  await goOnline(phone);
  await expect(figures('2 done, 1 failed, 0 left')).toBeVisible();
  await expect(stops).toHaveText([/^1Installed/, /^2Failed.*Customer absent/, /^3Installed/]);
  for (const number of ['1', '2', '3']) await expect(desk.button(new RegExp(`stop ${number}$`))).toContainText(number);

  await desk.tap('Day before');
  await expect(desk.region('Yesterday').getByTestId(/^stop-/)).toHaveText([/^1Installed.* · 35 min1 Palm/]);
  await expect(desk.button(`${yesterdays.serial}, Installed, stop 1`)).toBeAttached();
  await desk.tap('Choose a day');
  await desk.fill({ Day: shiftDay(today, -3) });
  await desk.tap('Show this day');
  await expect(desk.text('No visits on this day')).toBeVisible();
});

test('offline, an installer sees the day in order, finds a job, and is asked before a second start', async ({
  backend,
  open,
}) => {
  const rollout = await atMidday(backend);
  const { installer, meterIn, today } = rollout;
  const planned = (days, more) => meterIn('assigned', { customer: { plannedDate: shiftDay(today, days), ...more } });
  await planned(1);
  const todays = await planned(0, { name: 'Adébáyọ̀ Ojo', phone: '0800 555 0101', lat: CUSTOMER.lat + 0.018 });
  const overdue = await planned(-2);
  const app = await open(installer, '/jobs');
  await expect(app.item(/^job-/)).toHaveText([/0 m away.*Overdue/, /2\.0 km away.*Planned: Today/, /Tomorrow/]);
  await goOffline(app);
  await expect(app.region('Carry today')).toContainText('2 × VW100');

  await app.item(`job-${overdue.serial}`).click();
  await app.tap('Start');
  await expect(app.button('Complete installation')).toBeVisible();
  await app.tap('Back');
  await app.fill({ 'Search jobs': 'ojo adebayo' });
  await expect(app.item(/^job-/)).toHaveCount(1);
  await app.item(`job-${todays.serial}`).click();
  await expect(app.button(/^Call Ad/)).toBeVisible();
  await app.tap('Start');
  await expect(app.dialog()).toContainText(`${overdue.serial} at ${CUSTOMER.address} is still in progress`);
  await app.tap('Cancel');
  await app.tap('Start');
  await app.tap('Start anyway');
  await goOnline(app);
  await expect.poll(() => statusOf(rollout, todays.serial)).toBe('in_progress');
});

test('an installer’s Profile has their own track record, live and offline, without the company’s', async ({
  rollout,
  open,
}) => {
  const meter = await rollout.meterIn('installed');
  await rollout.meterIn('verified', { installer: rollout.colleague });
  const app = await open(rollout.installer, '/jobs');
  await app.tab('Profile');
  await expect(app.region('Track record')).toContainText('0verified, of 1 install');
  await move(rollout.staff, meter, 'verified');
  await expect(app.region('Track record')).toContainText('1verified, of 1 install');
  await goOffline(app);
  await expect(app.region('Track record')).toContainText('1 of 1 reviewed');
  await expect(app.region('Track record')).not.toContainText(/company/i);
});

import { test as base, expect } from '@playwright/test';
import { startRollout } from '#testing/rollout.js';
import { startStandIn } from '#testing/stand-in.js';
import { drive, newDevice, rememberSignIn } from './app-driver.js';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async backend({}, use) {
    const backend = await startStandIn();
    await use(backend);
    await backend.close();
  },

  rollout: async ({ backend }, use) => use(await startRollout(backend)),

  /** `open(user, path, options)` gives the app on a device of its own. Any uncaught error in it fails the test. */
  async open({ browser, backend }, use) {
    const contexts = [];
    const errors = [];
    await use(async (user, path = '', { prepare, expectLive = Boolean(user), ...options } = {}) => {
      // Requests that pass a service worker cannot be held back by a test.
      const context = await newDevice(browser, { serviceWorkers: 'block', ...options });
      contexts.push(context);
      context.on('weberror', (report) => errors.push(report.error().stack));
      const page = await context.newPage();
      if (user) await rememberSignIn(page, user);
      await prepare?.(page);
      await page.goto(`${backend.url}/app${path}`);
      const app = drive(page);
      if (expectLive) await expect(app.connection()).toHaveText('Live');
      return app;
    });
    for (const [index, context] of contexts.entries()) {
      const failed = test.info().status !== test.info().expectedStatus;
      if (failed) await context.pages()[0].screenshot({ path: test.info().outputPath(`device-${index}.png`) });
      await context.close();
    }
    expect(errors).toEqual([]);
  },
});

/** Signs in as a person does: the popup, the e-mail address, and the mailed code. */
export async function signInByMail(app, backend, email) {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tap('Sign in')]);
  await popup.getByLabel('Work e-mail').fill(email);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await popup.getByText('Enter the code sent to').waitFor();
  await popup.getByLabel('Code').fill(backend.codeFor(email.trim().toLowerCase()));
  await Promise.all([popup.waitForEvent('close'), popup.getByLabel('Code').press('Enter', { noWaitAfter: true })]);
}

export const statusOf = async ({ staff }, serial) => (await staff.get(`/meters/${serial}`)).status;

export async function goOffline(app) {
  await app.page.context().setOffline(true);
  await expect(app.connection()).toHaveText(/^Offline since \d\d:\d\d$/);
}

export const goOnline = (app) => app.page.context().setOffline(false);

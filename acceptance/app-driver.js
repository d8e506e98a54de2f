import { CUSTOMER } from '#testing/rollout.js';

const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1440, height: 900 };

/** A browser of its own, with a camera and a GPS at the customer's door. */
export async function newDevice(browser, options) {
  const geolocation = { latitude: CUSTOMER.lat, longitude: CUSTOMER.lng, accuracy: 8 };
  const context = await browser.newContext({
    viewport: PHONE,
    permissions: ['geolocation', 'camera'],
    geolocation,
    ...options,
  });
  // Chromium gives a new fix only when the position is set again.
  const gps = setInterval(() => context.setGeolocation(geolocation).catch(() => {}), 400);
  context.on('close', () => clearInterval(gps));
  return context;
}

/** Puts tokens where the app keeps them, once for each tab, as a finished sign-in would. */
export const rememberSignIn = (page, { uid, accessToken, refreshToken }) =>
  page.addInitScript(
    (credentials) => {
      if (!sessionStorage.getItem('opened')) sessionStorage.setItem('sign-in', JSON.stringify(credentials));
      sessionStorage.setItem('opened', 'yes');
    },
    { uid, accessToken, refreshToken, renewAt: Date.now() + 600_000 },
  );

/** The app in a page, in a user's words. Screens that are covered stay in the page, so only what shows is matched. */
export function drive(page) {
  const showing = (locator) => locator.filter({ visible: true });
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: typeof name === 'string' });
  const app = {
    page,
    button: role('button'),
    region: role('region'),
    choice: role('radio'),
    dialog: () => page.getByRole('dialog'),
    text: (words) => showing(page.getByRole('main').getByText(words, { exact: typeof words === 'string' })),
    field: (label) => showing(page.getByLabel(label, { exact: true })),
    item: (id) => showing(page.getByRole('main').getByTestId(id)),
    toast: () => page.getByTestId('toast'),
    connection: () => app.item('connection'),
    tap: (name) => app.button(name).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    select: (serial) => role('checkbox')(`Select ${serial}`).click(),

    async fill(values) {
      for (const [label, value] of Object.entries(values)) await app.field(label).fill(value);
    },

    async addPhoto() {
      await app.tap('Add photo');
      await app.tap('Take photo');
      await app.dialog().waitFor({ state: 'hidden' });
    },

    async fillInstallation(serial) {
      const onFile = await app
        .region('Customer')
        .getByText('Account number', { exact: true })
        .locator('+ *')
        .textContent();
      await app.tap('Complete installation');
      await app.fill({
        'Serial on the meter': serial,
        'Initial reading': '12,5',
        'Seal number': `SEAL-${serial}`,
        'Customer account number': onFile,
      });
      await app.addPhoto();
    },

    async submitInstallation(serial) {
      await app.fillInstallation(serial);
      await app.tap('Submit installation');
      await app.button('Submit installation').waitFor({ state: 'hidden' });
    },
  };
  return app;
}

import { CUSTOMER } from '#testing/rollout.js';
import { expect, statusOf, test } from './fixtures.js';

const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('an installation typed in other digits, with invisible marks, is the same record', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('in_progress');
  const app = await open(rollout.installer, `/meters/${serial}`);
  await app.fillInstallation(serial);
  await app.fill({
    'Serial on the meter': `\u200E${inArabicDigits(serial)}`,
    'Initial reading': '١٢٫٥',
    'Customer account number': `\u200E${inArabicDigits(CUSTOMER.accountNo)}`,
  });
  await app.tap('Submit installation');
  await expect.poll(() => statusOf(rollout, serial)).toBe('installed');
  expect((await rollout.staff.get(`/meters/${serial}`)).installations).toMatchObject([{ reading: 12.5, flags: [] }]);
});

test('a pasted name finds its user', async ({ rollout, open }) => {
  const app = await open(rollout.staff, '/users');
  await expect(app.item(`user-${rollout.installer.email}`)).toBeVisible();
  await app.fill({ 'Search users': '\u202AJí\u200Bde\u00A0\u202C' });
  await expect(app.item(`user-${rollout.installer.email}`)).toBeHidden();
  await expect(app.item(`user-${rollout.colleague.email}`)).toBeVisible();
});

import { startLink, UNLIMITED } from '../bench/stage/link.js';
import { drive, newDevice, rememberSignIn } from './app-driver.js';
import { expect, test } from './fixtures.js';

test('a first visit costs at most 1.2 MB, and the app then opens with no signal', async ({
  browser,
  backend,
  rollout,
}) => {
  const { serial } = await rollout.meterIn('assigned');
  const link = await startLink(backend.url, UNLIMITED);
  const context = await newDevice(browser);
  const app = drive(await context.newPage());
  await rememberSignIn(app.page, rollout.installer);
  await app.page.goto(`${link.url}/app/jobs`);
  await expect(app.item(`job-${serial}`)).toBeVisible();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(link.wire()).toBeLessThan(1_200_000);

  await expect(async () => {
    await context.setOffline(true);
    const cold = await context.newPage();
    await rememberSignIn(cold, rollout.installer);
    await cold.goto(`${link.url}/app/jobs`);
    await expect(drive(cold).item(`job-${serial}`)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await context.close();
  link.close();
});

test('Nigerian names are drawn wholly in Inter, and every icon in its own font', async ({ rollout, open }) => {
  const name = 'Ọ̀ṣúnfúnkẹ́ Ńǹ Ịfụnaṅya Ɗanƙo Ɓala ʼƳar ₦';
  await rollout.meterIn('assigned', { customer: { name } });
  const { page, text } = await open(rollout.installer, '/jobs');
  await expect(text(/Ɓala/)).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  const devtools = await page.context().newCDPSession(page);
  const { root } = await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const { nodeIds } = await devtools.send('DOM.querySelectorAll', { nodeId: root.nodeId, selector: '[dir="auto"]' });
  const used = await Promise.all(nodeIds.map((nodeId) => devtools.send('CSS.getPlatformFontsForNode', { nodeId })));
  const fonts = used.flatMap((node) => node.fonts);
  expect(fonts.map(({ familyName }) => familyName)).toEqual(expect.arrayContaining(['Inter', 'Ionicons']));
  expect(fonts.filter(({ isCustomFont }) => !isCustomFont)).toEqual([]);
});

// Retakes the README's pictures from the demo.
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { readConfig } from '#platform/config.js';
import { drive, newDevice } from '../acceptance/app-driver.js';
import { launchOptions } from '../acceptance/chromium.js';
import { startDemo } from '../backend/demo/index.js';

const FOLDER = path.join(import.meta.dirname, '../docs/images');
const LAPTOP = { width: 1366, height: 800 };
const PHONE = { width: 390, height: 780 };
const GAP = 16;
const SETTLING_MS = 2500;
const PERSON = 'installer-Grace Etim';

const save = (image, name) => image.png({ palette: true, colours: 128, dither: 0 }).toFile(path.join(FOLDER, name));

function sideBySide(shots) {
  const size = { width: shots.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: '#374151' } }).composite(
    shots.map((input, index) => ({ input, left: GAP + index * (PHONE.width + GAP), top: GAP })),
  );
}

async function shoot({ page }, awaited) {
  await awaited.first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_MS);
  return page.screenshot({ style: '[data-testid="toast"] { visibility: hidden }' });
}

async function takeAll(browser, url) {
  async function openAs(role, viewport) {
    const context = await newDevice(browser, { viewport, serviceWorkers: 'block' });
    const app = drive(await context.newPage());
    await app.page.goto(url);
    await app.tap(new RegExp(`${role} · `));
    return app;
  }

  const installer = await openAs('Installer', PHONE);
  const phones = [await shoot(installer, installer.item(/^job-/))];

  const desk = await openAs('Supervisor', LAPTOP);
  await desk.tab('Installers');
  await save(sharp(await shoot(desk, desk.item(PERSON))), 'board.png');
  await desk.page.setViewportSize({ ...LAPTOP, height: 1120 });
  await desk.item(PERSON).click();
  await save(sharp(await shoot(desk, desk.region('Needs action'))), 'profile.png');

  const supervisor = await openAs('Supervisor', PHONE);
  await supervisor.tab('Map');
  const map = await shoot(supervisor, supervisor.page.locator('.mark'));
  await supervisor.tab('Installers');
  phones.push(await shoot(supervisor, supervisor.item(PERSON)));
  await supervisor.item(PERSON).click();
  phones.push(await shoot(supervisor, supervisor.region('Needs action')), map);
  await save(sideBySide(phones), 'phones.png');
}

const demo = await startDemo(readConfig({ PORT: '0', LOG_LEVEL: 'error' }), {
  cacheDir: path.join(import.meta.dirname, '../node_modules/.cache/demo'),
});
const browser = await chromium.launch(launchOptions());
try {
  await takeAll(browser, demo.url);
} finally {
  await browser.close();
  await demo.close();
}

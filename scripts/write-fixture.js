// Writes this release's backup fixture. Once the release is out, its fixture must never change.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readConfig } from '#platform/config.js';
import { STATUSES } from '#rules';
import { launch, listening } from '#testing/launch.js';
import { installForm, startRollout } from '#testing/rollout.js';
import { FIXTURE_KEY, FIXTURES } from '#testing/stored-formats.js';
import { backUp } from '../backend/features/backup/back-up.js';

const { version } = JSON.parse(fs.readFileSync(new URL('../package.json', import.meta.url)));
const file = path.join(FIXTURES, `${version}.backup`);
const settings = {
  DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-fixture-')),
  ENCRYPTION_KEY: FIXTURE_KEY,
  PORT: '0',
};

const server = launch(['start'], settings);
try {
  const { installer, meterIn } = await startRollout(await listening(server));
  for (const status of STATUSES) await meterIn(status);
  const form = await installForm(await meterIn('in_progress'));
  await installer.post('/installations', form, { 'idempotency-key': 'made-up-install' });
} finally {
  await server.stop();
}
fs.rmSync(file, { force: true });
await backUp(readConfig(settings), file);
fs.rmSync(settings.DATA_DIR, { recursive: true });
console.log(`Wrote ${path.relative('.', file)}.`);

import { expect, onTestFinished, test } from 'vitest';
import { DAY, MINUTE } from '#rules';
import { caller, pkcePair } from '#testing/caller.js';
import { startRollout } from '#testing/rollout.js';
import { startStandIn } from '#testing/stand-in.js';
import { removeExpired } from './upkeep.js';

test('codes, sessions and idempotency keys are each removed after their own term', async () => {
  const backend = await startStandIn();
  onTestFinished(backend.close);
  const { installer, meterIn } = await startRollout(backend);
  const { serial, version } = await meterIn('assigned');
  const start = { to: 'in_progress', expectedVersion: version };
  await installer.post(`/meters/${serial}/transitions`, start, { 'idempotency-key': 'start-1' });
  await caller(backend.url).post('/auth/code', { email: installer.email, ...pkcePair() });

  async function keptAfter(ms) {
    backend.setClock(Date.now() + ms);
    await removeExpired(backend.platform);
    const kept = [];
    for (const table of ['sign_in_codes', 'sessions', 'idempotency_keys'])
      if ((await backend.sql(`select from ${table}`)).length) kept.push(table);
    return kept;
  }

  expect(await keptAfter(MINUTE)).toEqual(['sign_in_codes', 'sessions', 'idempotency_keys']);
  expect(await keptAfter(89 * DAY)).toEqual(['sessions', 'idempotency_keys']);
  expect(await keptAfter(179 * DAY)).toEqual(['idempotency_keys']);
  expect(await keptAfter(181 * DAY)).toEqual([]);
  expect(await backend.sql('select status from meters')).toEqual([{ status: 'in_progress' }]);
});

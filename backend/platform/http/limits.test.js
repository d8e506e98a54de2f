import { expect, test } from 'vitest';
import { LIMITS } from '#rules';
import { caller, pkcePair } from '#testing/caller.js';
import { startRollout } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';
import { startStandIn } from '#testing/stand-in.js';

const REQUESTS = 10;
const world = sharedRollout({ REQUESTS_PER_MINUTE: '1000', SIGN_INS_PER_HOUR: '3' });

/** Sends until it is told to slow down, and gives that reply with the number of requests before it. */
async function untilTooFast(send, most) {
  for (let before = 0; before < most; before += 1) {
    const { status, body, headers } = await send();
    if (status === 429) return { before, code: body.code, retryAfter: Number(headers.get('retry-after')) };
  }
  return null;
}

test('codes are limited for each e-mail address, however it is written', async () => {
  const ask = (email) => world.anyone.call('POST', '/auth/code', { email, codeChallenge: pkcePair().codeChallenge });
  const refusal = await untilTooFast(() => ask('eager@people.example'), 10);
  expect(refusal).toMatchObject({ before: 3, code: 'too_fast' });
  expect(refusal.retryAfter).toBeGreaterThan(0);
  expect([(await ask(' EAGER@people.example')).status, (await ask('calm@people.example')).status]).toEqual([429, 202]);
});

test('requests are limited for each account first, and refused ones count too', async ({ onTestFinished }) => {
  const backend = await startStandIn({ REQUESTS_PER_MINUTE: String(REQUESTS) });
  onTestFinished(() => backend.close());
  const { installer, colleague, supervisor } = await startRollout(backend);
  const callers = [
    [installer, '/me'],
    [colleague, '/dashboard'],
    [caller(backend.url, 'no.such.token'), '/me'],
  ];
  for (const [user, path] of callers) {
    const refusal = await untilTooFast(() => user.call('GET', path), 100 * REQUESTS);
    expect(refusal.retryAfter).toBeGreaterThan(0);
    expect((await supervisor.call('GET', '/me')).status).toBe(200);
  }
});

test('bodies, texts and pages have limits that name their cause', async () => {
  const { staff } = world;
  const named = (length) => staff.post('/organisations', { name: 'x'.repeat(length) });
  expect(await refusalOf(named(LIMITS.bodyBytes))).toMatchObject({ status: 413, code: 'too_large' });
  expect((await refusalOf(named(201))).message).toBe('The company’s name can have at most 200 characters.');
  expect((await named(200)).name).toHaveLength(200);
  expect(await refusalOf(staff.post('/organisations', { name: 'a\0b' }))).toHaveProperty('fields.name');
  expect(await refusalOf(staff.get('/meters?limit=501'))).toHaveProperty('fields.limit');
});

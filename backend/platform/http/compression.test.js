import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { pkcePair } from '#testing/caller.js';
import { sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const encodingOf = ({ headers }) => headers.get('content-encoding');

test('a long read is compressed as the caller asks, and says the same', async () => {
  await world.register(50);
  const read = (encoding) => world.staff.call('GET', '/meters', undefined, { 'accept-encoding': encoding });
  const replies = await Promise.all(['identity', 'gzip', 'br'].map(read));
  expect(replies.map(encodingOf)).toEqual([null, 'gzip', 'br']);
  for (const { body } of replies) expect(body.items).toHaveLength(50);
  expect(replies[2].body).toEqual(replies[0].body);
});

test('a bulk write’s reply is compressed, also when it is given again', async () => {
  const allocation = { serials: await world.register(100), mapOrgId: world.company.id };
  const headers = { 'idempotency-key': crypto.randomUUID() };
  const first = await world.staff.call('POST', '/allocations', allocation, headers);
  const again = await world.staff.call('POST', '/allocations', allocation, headers);
  expect([first, again].map(encodingOf)).toEqual(['gzip', 'gzip']);
  expect(again.body).toEqual(first.body);
});

test('tokens and a single step are sent as they are', async () => {
  const { serial, version } = await world.meterIn('assigned');
  const replies = [
    await world.installer.call('POST', `/meters/${serial}/transitions`, {
      to: 'in_progress',
      expectedVersion: version,
    }),
    await world.anyone.call('POST', '/auth/refresh', { refreshToken: world.colleague.refreshToken }),
  ];
  for (const reply of replies) expect([reply.status, encodingOf(reply)]).toEqual([200, null]);
});

test('a compressed request is not inflated', async () => {
  const reply = await fetch(`${world.backend.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(JSON.stringify({ email: world.staff.email, codeChallenge: pkcePair().codeChallenge })),
  });
  expect([400, 422]).toContain(reply.status);
});

test('pages have a content policy, and data only the headers that it needs', async () => {
  for (const path of ['/app', '/app/jobs', '/setup', '/auth/authorize'])
    expect((await world.anyone.call('GET', path)).headers.get('content-security-policy')).toContain('default-src');
  const { headers } = await world.staff.call('GET', '/me');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect([...headers].join().length).toBeLessThan(250);
});

import { describe, expect, test } from 'vitest';
import { installForm } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();

// Written from the specification, not from rules/, so that the two check each other.
const STATUSES = ['registered', 'allocated', 'assigned', 'in_progress', 'installed', 'failed', 'verified', 'rejected'];
const CALLERS = ['staff', 'supervisor', 'rivalSupervisor', 'installer', 'colleague', 'rivalInstaller'];
const ALLOWED = [
  'staff: registered → allocated',
  'supervisor: allocated → assigned',
  'supervisor: assigned → assigned',
  'supervisor: in_progress → assigned',
  'supervisor: failed → assigned',
  'supervisor: rejected → assigned',
  'installer: assigned → in_progress',
  'installer: in_progress → installed',
  'installer: in_progress → failed',
  'staff: installed → verified',
  'staff: installed → rejected',
];

async function attempt(who, meter, to) {
  if (to === 'installed') return world[who].call('POST', '/installations', await installForm(meter));
  return world[who].call('POST', `/meters/${meter.serial}/transitions`, {
    to,
    expectedVersion: meter.version,
    reason: 'no_supply',
    installerId: world.colleague.uid,
    mapOrgId: world.company.id,
  });
}

describe.each(STATUSES)('a meter that is %s', (from) => {
  const moves = CALLERS.flatMap((who) => STATUSES.map((to) => ({ who, to, name: `${who}: ${from} → ${to}` })));

  test('makes the allowed moves and no others', async () => {
    const untouched = await world.meterIn(from);
    const before = await world.staff.get(`/meters/${untouched.serial}`);
    for (const { who, to, name } of moves) {
      if (!ALLOWED.includes(name)) {
        expect(await attempt(who, untouched, to), name).toMatchObject({ status: 403, body: { code: 'not_allowed' } });
        continue;
      }
      const meter = await world.meterIn(from);
      expect((await attempt(who, meter, to)).status, name).toBe(200);
      const after = await world.staff.get(`/meters/${meter.serial}`);
      expect(after, name).toMatchObject({ status: to, version: meter.version + 1 });
      expect(after.history.at(-1), name).toMatchObject({ from, to, byUid: world[who].uid, version: after.version });
    }
    expect(await world.staff.get(`/meters/${untouched.serial}`)).toEqual(before);
  });

  test('has its version checked before the rule, but only for those who may see it', async () => {
    const meter = await world.meterIn(from);
    const seenBy = { registered: ['staff'], allocated: ['staff', 'supervisor'] }[from];
    for (const who of CALLERS) {
      const sees = (seenBy ?? ['staff', 'supervisor', 'installer']).includes(who);
      expect((await attempt(who, { ...meter, version: 99 }, 'verified')).status, who).toBe(sees ? 409 : 403);
      expect((await world[who].call('GET', `/meters/${meter.serial}`)).status, who).toBe(sees ? 200 : 404);
    }
  });
});

test.each([
  ['installer', 'in_progress', { to: 'installed' }, 'to'],
  ['installer', 'in_progress', { to: 'failed' }, 'reason'],
  ['installer', 'in_progress', { to: 'failed', reason: 'constructor' }, 'reason'],
  ['installer', 'in_progress', { to: 'failed', reason: 'other', note: '  ' }, 'note'],
  ['staff', 'installed', { to: 'rejected' }, 'reason'],
  ['staff', 'registered', { to: 'allocated' }, 'mapOrgId'],
  ['supervisor', 'allocated', { to: 'assigned' }, 'installerId'],
])('the %s of a meter that is %s cannot send %j', async (who, status, body, field) => {
  const { serial, version } = await world.meterIn(status);
  const sent = world[who].post(`/meters/${serial}/transitions`, { ...body, expectedVersion: version });
  expect(await refusalOf(sent)).toMatchObject({ status: 422, fields: { [field]: expect.any(String) } });
});

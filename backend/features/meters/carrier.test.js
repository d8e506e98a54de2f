import { expect, test } from 'vitest';
import { correct, move, reread } from '#testing/rollout.js';
import { sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const giveTo = ({ uid }, meter) => move(world.supervisor, meter, 'assigned', { installerId: uid });
const carrierOf = async (meter, reader = world.supervisor) => (await reread(reader, meter)).carrierName;

test.each(['assigned', 'in_progress', 'failed'])(
  'a meter that was %s stays in its van until the new holder starts',
  async (status) => {
    const { colleague, supervisor, staff } = world;
    const held = await world.meterIn(status);
    expect(await carrierOf(held)).toBe(null);
    const moved = await giveTo(colleague, held);
    for (const reader of [colleague, supervisor, staff]) expect(await carrierOf(moved, reader)).toBe('Ife Fitter');
    const started = await move(colleague, moved, 'in_progress');
    expect(await carrierOf(started)).toBe(null);
    await correct(colleague, 'undo_start', started);
    expect(await carrierOf(started)).toBe('Ife Fitter');
  },
);

test('passing a job on does not move its meter, but working on it does', async () => {
  const third = await world.join('Tola Third', 'installer', world.company.id);
  let meter = await giveTo(third, await giveTo(world.colleague, await world.meterIn('assigned')));
  expect(await carrierOf(meter)).toBe('Ife Fitter');
  meter = await giveTo(world.installer, meter);
  expect(await carrierOf(meter)).toBe(null);
  meter = await giveTo(world.colleague, await move(third, await giveTo(third, meter), 'in_progress'));
  expect(await carrierOf(meter)).toBe('Tola Third');
});

test('a meter that went back to Stock, or is on a wall, is in no van', async () => {
  const [inStock] = await correct(world.supervisor, 'unassign', await world.meterIn('in_progress'));
  for (const meter of [inStock, await world.meterIn('rejected')])
    expect(await carrierOf(await giveTo(world.colleague, meter))).toBe(null);
});

test('after an exchange, each meter is in the other installer’s van', async () => {
  const ifes = await world.meterIn('assigned');
  const jides = await world.meterIn('assigned', { installer: world.colleague });
  await correct(world.supervisor, 'change_meter', ifes, { replacement: jides.serial });
  expect(await carrierOf(ifes, world.colleague)).toBe('Ife Fitter');
  expect(await carrierOf(jides, world.installer)).toBe('Jide Joiner');
});

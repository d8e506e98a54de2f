import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { asSeen, correct, edit, move, reread } from '#testing/rollout.js';
import { everyPage, refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';

const world = sharedRollout();
const [MONDAY, TUESDAY] = ['2031-02-03', '2031-02-04'];
let deputy;
beforeAll(async () => {
  deputy = await world.join('Dayo Deputy', 'map_user', world.company.id);
});

const dating = (meters, plannedDate) => [
  '/planned-dates',
  { plannedDate, meters: meters.map(({ serial, revision }) => ({ serial, expectedRevision: revision })) },
];
const assigning = (meters, plannedDate) => [
  '/assignments',
  { plannedDate, installerId: world.colleague.uid, meters: asSeen(meters) },
];
const setDate = (meters, day) => world.supervisor.post(...dating(meters, day));
const stored = (meters) => Promise.all(meters.map((meter) => reread(world.staff, meter)));
const newsFor = async (user) => (await user.get('/notifications?limit=500')).items;

describe.each([
  ['Set date', dating, 'installer', 'edited'],
  ['an assignment with a date', assigning, 'colleague', 'reassigned'],
])('%s', (_, request, holder, type) => {
  test('makes one revision for each job and one notification, however often it is sent', async () => {
    const meters = [await world.meterIn('assigned'), await world.meterIn('in_progress')];
    const told = (await newsFor(world[holder])).length;
    const headers = { 'idempotency-key': randomUUID() };
    const send = () => world.supervisor.call('POST', ...request(meters, MONDAY), headers);
    const [first, ...repeats] = [...(await Promise.all([send(), send()])), await send()];
    expect(repeats.map(({ body }) => body)).toEqual([first.body, first.body]);

    const after = await stored(meters);
    expect(after).toMatchObject(first.body.items);
    for (const { edits } of after)
      expect(edits.slice(1).map(({ changes }) => changes)).toEqual([{ plannedDate: { from: null, to: MONDAY } }]);
    const news = await newsFor(world[holder]);
    expect(news.slice(0, news.length - told)).toMatchObject([{ type, count: 2 }]);
  });

  test('leaves a job that has the date already, and can clear a date', async () => {
    const planned = () => world.meterIn('assigned', { customer: { plannedDate: MONDAY } });
    const [same, cleared] = [await planned(), await planned()];
    await world.supervisor.post(...request([same], MONDAY));
    await world.supervisor.post(...request([cleared], null));
    expect((await stored([same, cleared])).map(({ plannedDate, edits }) => [plannedDate, edits.length])).toEqual([
      [MONDAY, 1],
      [null, 2],
    ]);
  });

  test('keeps what colleagues changed before it, or at the same moment', async () => {
    const meters = [await world.meterIn('assigned'), await world.meterIn('assigned')];
    await edit(deputy, meters[0], { note: 'Side gate' });
    const calls = [edit(deputy, meters[1], { note: 'Side gate' }), world.supervisor.post(...request(meters, MONDAY))];
    expect(await statusesOf(calls)).toEqual([200, 200]);
    expect(await stored(meters)).toMatchObject(meters.map(() => ({ note: 'Side gate', plannedDate: MONDAY })));
  });

  test('changes nothing when one meter is fitted, has no job or is another company’s', async () => {
    const good = await world.meterIn('assigned');
    const rivals = await world.meterIn('allocated', { supervisor: world.rivalSupervisor });
    for (const bad of [await world.meterIn('installed'), await world.spareMeter(), rivals]) {
      const before = await stored([good, bad]);
      const { serials } = await refusalOf(world.supervisor.post(...request([good, bad], MONDAY)));
      expect(serials).toEqual([bad.serial]);
      expect(await stored([good, bad])).toEqual(before);
    }
  });
});

test('an assignment is undone when its date cannot be stored', async () => {
  const meters = [await world.meterIn('assigned')];
  const before = [await stored(meters), await newsFor(world.colleague)];
  await world.backend.sql(`alter table job_revisions add check (planned_date <> '2099-09-09')`);
  expect(await refusalOf(world.supervisor.post(...assigning(meters, '2099-09-09')))).toMatchObject({ status: 500 });
  expect([await stored(meters), await newsFor(world.colleague)]).toEqual(before);
});

test('Set date costs an installer no queued work', async () => {
  const meter = await world.meterIn('assigned');
  await setDate([meter], MONDAY);
  expect(await move(world.installer, meter, 'in_progress')).toMatchObject({ plannedDate: MONDAY });
});

test('Set date does not overwrite a date that a colleague has chosen, unless they agree', async () => {
  const meter = await world.meterIn('assigned');
  await edit(deputy, meter, { plannedDate: TUESDAY });
  expect(await refusalOf(setDate([meter], MONDAY))).toMatchObject({
    code: 'edits_clash',
    message: expect.stringMatching(/^Dayo Deputy changed the planned date at /),
  });
  expect((await setDate([meter], TUESDAY)).items).toMatchObject([{ plannedDate: TUESDAY }]);
});

test('Set date does not reach a job that has taken the place of the one that was meant', async () => {
  const [meter, other] = [await world.meterIn('assigned'), await world.meterIn('assigned')];
  await correct(deputy, 'change_meter', meter, { replacement: other.serial });
  expect(await refusalOf(setDate([meter], MONDAY))).toMatchObject({ code: 'version_changed' });
});

test('plannedOn lists exactly the jobs of that day, page by page', async () => {
  const serials = [];
  for (const day of ['09', '10', '11', '10'])
    serials.push((await world.meterIn('assigned', { customer: { plannedDate: `2032-05-${day}` } })).serial);
  const listed = await everyPage(world.supervisor, '/meters?plannedOn=2032-05-10&limit=1');
  expect(listed.map(({ serial }) => serial)).toEqual([serials[1], serials[3]]);
});

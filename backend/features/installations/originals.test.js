import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '#rules';
import { signIn } from '#testing/caller.js';
import { announce, announcementOf, offsetOf, sendChunk, sendRest, uploadPath } from '#testing/originals.js';
import { correct, install, move, newPhoto, reread } from '#testing/rollout.js';
import { drain, refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const announced = async (originals, installer = world.installer) =>
  announce(installer, await world.meterIn('in_progress', { installer }), originals);
const recordNow = async ({ meter }) => (await reread(world.staff, meter)).installations[0];

describe('a record that announces its originals', () => {
  test('lands with previews, which give way to each original as it arrives', async () => {
    const { staff, supervisor, company, join } = world;
    const installer = await join('Pat Patient', 'installer', company.id);
    const originals = [
      await newPhoto(200, 150),
      await sharp(await newPhoto())
        .png()
        .toBuffer(),
    ];
    const record = await announced(originals, installer);
    const shown = (query = '') => Promise.all(record.photoUrls.map((url) => staff.get(url + query)));
    const onPhone = async () => (await supervisor.get(`/installers/${installer.uid}`)).photosOnPhone;
    expect(record).toMatchObject({ awaitedPhotos: [1, 2], flags: [], meter: { status: 'installed' } });
    expect([await shown(), await onPhone()]).toEqual([record.previews, 2]);

    await sendRest(installer, uploadPath(record, 2), originals[1]);
    expect(await recordNow(record)).toMatchObject({ awaitedPhotos: [1] });
    expect([await shown(), await onPhone()]).toEqual([[record.previews[0], originals[1]], 1]);
    expect((await staff.call('GET', record.photoUrls[1])).headers.get('content-type')).toBe('image/png');

    await sendRest(installer, uploadPath(record, 1), originals[0], 5000);
    expect([await shown(), await shown('?preview=true'), await onPhone()]).toEqual([originals, record.previews, 0]);
    await move(staff, record.meter, 'verified');
    expect(await recordNow(record)).toMatchObject({ awaitedPhotos: [], verifiedWithoutOriginals: false, flags: [] });
  });

  test.each([
    ['verified', true],
    ['rejected', false],
  ])('and is %s without them has verifiedWithoutOriginals %s, for good', async (verdict, verifiedWithoutOriginals) => {
    const photo = await newPhoto();
    const record = await announced([photo]);
    await move(world.staff, record.meter, verdict, { reason: 'Blurred.' });
    await sendRest(world.installer, uploadPath(record), photo);
    expect(await recordNow(record)).toMatchObject({ awaitedPhotos: [], verifiedWithoutOriginals });
  });

  test('tells its watchers of an arrival, and nobody else', async () => {
    const photo = await newPhoto();
    const record = await announced([photo]);
    const people = ['staff', 'supervisor', 'installer', 'colleague', 'rivalSupervisor'];
    const listeners = await Promise.all(people.map((name) => world[name].listen()));
    const noted = { type: 'meter.noted', serial: record.meterSerial };
    const updated = { type: 'installer.updated', uid: world.installer.uid };
    await expect.poll(() => listeners[1].frames).toContainEqual(expect.objectContaining(updated));
    await Promise.all(listeners.map(drain));

    await sendRest(world.installer, uploadPath(record), photo, 300);
    const heard = await Promise.all(listeners.map(drain));
    const whoHeard = ({ type, uid, serial }) =>
      people.filter((_, n) =>
        heard[n].some((one) => one.type === type && (uid ? one.uid === uid : one.serial === serial)),
      );
    expect(whoHeard(noted)).toEqual(['staff', 'supervisor', 'installer']);
    expect(whoHeard(updated)).toEqual(['staff', 'supervisor']);
    expect((await reread(world.installer, record.meter)).revision).toBe(record.meter.revision + 1);
    for (const { socket } of listeners) socket.close();
  });

  const one = announcementOf(Buffer.from('x'));
  test.each([
    [[]],
    [[one, one]],
    [[{ ...one, sha256: 'abc' }]],
    [[{ ...one, bytes: 0 }]],
    [[{ ...one, bytes: LIMITS.photoBytes + 1 }]],
  ])('is refused with %j for one photo', async (originals) => {
    const refusal = await refusalOf(install(world.installer, await world.meterIn('in_progress'), { originals }));
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([422, [expect.stringContaining('originals')]]);
  });
});

test('a record with whole photos awaits none, and has no upload', async () => {
  const { installer, meterIn } = world;
  const photo = await newPhoto();
  const record = await install(installer, await meterIn('in_progress'), {}, [photo]);
  expect(record).toMatchObject({ awaitedPhotos: [], verifiedWithoutOriginals: false });
  expect(await installer.get(`${record.photoUrls[0]}?preview=true`)).toEqual(photo);
  expect(await refusalOf(sendChunk(installer, uploadPath(record), 0, photo))).toMatchObject({ status: 404 });
});

describe('an original', () => {
  test('is taken from its installer alone, also after the job, the meter and they have all moved on', async () => {
    const { staff, supervisor, colleague, company, rival, join } = world;
    const author = await join('Mo Mover', 'installer', company.id);
    const photo = await newPhoto();
    const record = await announced([photo], author);
    const path = uploadPath(record);
    const rejected = await move(staff, record.meter, 'rejected', { reason: 'Blurred.' });
    const reassigned = await move(supervisor, rejected, 'assigned', { installerId: colleague.uid });
    for (const other of [staff, supervisor, colleague, world.rivalInstaller]) {
      expect(await refusalOf(offsetOf(other, path))).toMatchObject({ status: 404 });
      expect(await refusalOf(sendChunk(other, path, 0, photo))).toMatchObject({ status: 404 });
    }
    await sendChunk(author, path, 0, photo.subarray(0, 100));

    await correct(staff, 'recall', await correct(supervisor, 'unassign', reassigned));
    await staff.post('/allocations', { serials: [record.meterSerial], mapOrgId: rival.id });
    await staff.patch(`/users/${author.uid}`, { orgId: rival.id });
    await sendRest(await signIn(world.backend, author.email), path, photo);
    expect(await supervisor.get(record.photoUrls[0])).toEqual(photo);
    expect(await refusalOf(world.rivalSupervisor.get(record.photoUrls[0]))).toMatchObject({ status: 404 });
  });

  test('starts again when other bytes were sent', async () => {
    const photo = await newPhoto();
    const record = await announced([photo]);
    const changed = photo.map((byte, index) => (index === 9 ? byte ^ 1 : byte));
    const refusal = await refusalOf(sendRest(world.installer, uploadPath(record), changed, 200));
    expect(refusal).toMatchObject({ status: 422, code: 'wrong_hash' });
    expect(await offsetOf(world.installer, uploadPath(record))).toBe(0);
    await sendRest(world.installer, uploadPath(record), photo, 200);
    expect(await world.staff.get(record.photoUrls[0])).toEqual(photo);
  });

  test('stays awaited when what was announced is no picture', async () => {
    const text = Buffer.from('not a picture');
    const record = await announced([text]);
    const refusal = await refusalOf(sendRest(world.installer, uploadPath(record), text, 5));
    expect(refusal).toMatchObject({ status: 422, code: 'not_a_picture' });
    expect(await offsetOf(world.installer, uploadPath(record))).toBe(0);
    expect(await recordNow(record)).toMatchObject({ awaitedPhotos: [1] });
  });

  const ways = {
    whole: async (photo) => install(world.installer, await world.meterIn('in_progress'), {}, [photo]),
    announced: (photo) => announced([photo]),
  };
  test.each([
    ['whole', 'announced'],
    ['announced', 'whole'],
    ['announced', 'announced'],
  ])('that came %s and then %s flags the second record at once, and never the first', async (first, second) => {
    const photo = await newPhoto();
    const records = [await ways[first](photo), await ways[second](photo)];
    expect(records.map(({ flags }) => flags)).toEqual([[], ['photo_reused']]);
    for (const record of records.filter(({ previews }) => previews).reverse())
      await sendRest(world.installer, uploadPath(record), photo);
    expect((await Promise.all(records.map(recordNow))).map(({ flags }) => flags)).toEqual([[], ['photo_reused']]);
  });
});

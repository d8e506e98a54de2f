import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { CUSTOMER, install, move, newPhoto } from '#testing/rollout.js';
import { refusalOf, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const installNew = async (record, photos) =>
  install(world.installer, await world.meterIn('in_progress'), record, photos);
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });

async function refusedInstall(record, photos) {
  const meter = await world.meterIn('in_progress');
  const refusal = await refusalOf(install(world.installer, meter, record, photos));
  expect(await world.staff.get(`/meters/${meter.serial}`)).toMatchObject({ status: 'in_progress', installations: [] });
  return refusal;
}

describe('the record', () => {
  test('takes the serial as it is printed and the reading as it is typed', async () => {
    const meter = await world.meterIn('in_progress');
    const confirmedSerial = meter.serial.replace(/^(..)(....)/, '$1 $2-');
    expect(await install(world.installer, meter, { confirmedSerial, reading: '12,5' })).toMatchObject({
      meterSerial: meter.serial,
      reading: 12.5,
      reviewStatus: 'pending',
      meter: { status: 'installed' },
    });
  });

  test.each([
    ['confirmedSerial', '04999999999'],
    ['reading', ''],
    ['reading', null],
    ['reading', -1],
    ['reading', '1,234'],
    ['sealNo', ' '],
    ['lat', null],
    ['capturedAt', '2027-01-06 10:00'],
  ])('is refused when %s is %j', async (field, value) => {
    expect(await refusedInstall({ [field]: value })).toHaveProperty(['fields', field]);
  });
});

describe('photos', () => {
  test('come back whole and in order, to those who may see the meter now', async () => {
    const { staff, supervisor, installer, colleague } = world;
    const photos = [await newPhoto(), await blank(8, 8).png().toBuffer(), await blank(8, 8).webp().toBuffer()];
    const { photoUrls, meter } = await installNew({}, photos);
    for (const user of [staff, supervisor, installer])
      expect(await Promise.all(photoUrls.map((url) => user.get(url)))).toEqual(photos);

    const rejected = await move(staff, meter, 'rejected', { reason: 'Blurred.' });
    await move(supervisor, rejected, 'assigned', { installerId: colleague.uid });
    expect(await refusalOf(installer.get(photoUrls[0]))).toMatchObject({ status: 404 });
  });

  test('are turned upright when their rotation is in EXIF', async () => {
    const sideways = await blank(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { photoUrls } = await installNew({}, [sideways]);
    const { width, height, orientation = 1 } = await sharp(await world.staff.get(photoUrls[0])).metadata();
    expect([width, height, orientation]).toEqual([20, 40, 1]);
  });

  test.each([0, 4, 9])('cannot number %i', async (count) => {
    const refusal = await refusedInstall({}, Array(count).fill(await newPhoto()));
    expect(refusal).toMatchObject({ status: 422, fields: { photos: 'Add 1 to 3 photos.' } });
  });

  test.each([
    ['text', () => Buffer.from('not a picture')],
    ['empty', () => Buffer.alloc(0)],
    ['a drawing', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['cut short', async () => (await newPhoto(400, 400)).subarray(0, 20_000)],
  ])('are refused when one is %s', async (_, make) => {
    const refusal = await refusedInstall({}, [await newPhoto(), await make()]);
    expect(refusal).toMatchObject({ status: 422, message: expect.stringContaining('Photo 2') });
  });

  test('are limited in bytes and in pixels', async () => {
    expect(await refusedInstall({}, [randomBytes(8 * 2 ** 20 + 1)])).toMatchObject({
      status: 413,
      message: expect.stringContaining('8 MB'),
    });
    const vast = await blank(8, 8).jpeg().toBuffer();
    const size = vast.indexOf(Buffer.of(0xff, 0xc0)) + 5;
    for (const offset of [size, size + 2]) vast.writeUInt16BE(7100, offset);
    expect((await refusedInstall({}, [vast])).message).toContain('50 megapixels');
  });
});

describe('evidence flags', () => {
  const metresNorth = (metres) => ({ lat: CUSTOMER.lat + metres / 111_195.08 });

  test.each([
    [{ accuracyM: 50 }, []],
    [{ accuracyM: 50.01 }, ['low_accuracy']],
    [metresNorth(299.9), []],
    [metresNorth(300.1), ['far_from_address']],
    [{ mocked: true }, ['mocked_location']],
    [{ accountNo: 'ac 7731/0051' }, [], { accountNo: 'AC-7731-0051' }],
    [{ accountNo: 'AC-7731-52' }, ['account_mismatch'], { accountNo: 'AC-7731-0052' }],
    [metresNorth(5000), [], { approximate: true }],
  ])('%j raises %j, and overwrites nothing', async (record, flags, customer) => {
    const meter = await world.meterIn('in_progress', { customer });
    await install(world.installer, meter, record);
    expect(await world.staff.get(`/meters/${meter.serial}`)).toMatchObject({
      customer: meter.customer,
      installations: [{ flags }],
    });
  });

  test('a seal or photo is known again across companies', async () => {
    const { rivalSupervisor: supervisor, rivalInstaller: installer } = world;
    const photo = await newPhoto();
    await install(installer, await world.meterIn('in_progress', { supervisor, installer }), { sealNo: 'S-100' }, [
      photo,
    ]);
    expect((await installNew({ sealNo: 's 100' })).flags).toEqual(['seal_reused']);
    expect((await installNew({}, [await newPhoto(), photo])).flags).toEqual(['photo_reused']);
  });

  test('a second attempt may keep the meter’s own seal', async () => {
    const { supervisor, installer } = world;
    const rejected = await world.meterIn('rejected', { record: { sealNo: 'S-200' } });
    const again = await move(supervisor, rejected, 'assigned', { installerId: installer.uid });
    expect((await install(installer, await move(installer, again, 'in_progress'), { sealNo: 'S-200' })).flags).toEqual(
      [],
    );
  });
});

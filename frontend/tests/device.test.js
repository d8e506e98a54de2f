import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import * as Location from 'expo-location';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { sha256Hex } from '@/services/digest';
import { clearScratch } from '@/services/files';
import { freshFix } from '@/services/location';
import { previewOf, shrinkPhoto } from '@/services/photos';
import { asUpload } from '@/services/upload-part';
import { phone, readUri } from '@/testing/native-modules';
import { Paths } from '@/testing/native-storage';

beforeEach(() => {
  Paths.cache = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-cache-'));
});
afterEach(() => fs.rmSync(Paths.cache, { recursive: true }));

test('a photo is uploaded from memory, with no plain copy', () => {
  const form = new PhoneFormData();
  form.append('photos', asUpload(Uint8Array.of(1, 2, 3)));
  const [{ uri, headers }] = form.getParts();
  expect([headers['content-type'], [...readUri(uri)]]).toEqual(['image/jpeg', [1, 2, 3]]);
  expect(fs.readdirSync(Paths.cache)).toEqual([]);
});

test('an original is announced by its SHA-256 in hex', async () => {
  expect(await sha256Hex(new TextEncoder().encode('abc'))).toMatch(/^ba7816bf8f01cfea[0-9a-f]{48}$/);
});

test.each([
  [5000, 320],
  [5001, 120],
])('a preview that stays at %i bytes ends %i pixels wide, and leaves nothing behind', async (bytes, width) => {
  phone.reset();
  await previewOf(new Uint8Array(bytes));
  const left = fs.readdirSync(path.join(Paths.cache, 'ImageManipulator'));
  expect([phone.resizedTo, phone.bitmaps.size, left]).toEqual([{ width }, 0, []]);
});

test('pictures that a killed app left in the libraries’ caches are removed at the next start', () => {
  for (const folder of ['Camera', 'ImageManipulator']) {
    fs.mkdirSync(path.join(Paths.cache, folder));
    fs.writeFileSync(path.join(Paths.cache, folder, 'left.jpg'), 'picture');
  }
  clearScratch();
  expect(fs.readdirSync(Paths.cache)).toEqual([]);
});

test.each([
  [3000, 4000, { height: 1600 }],
  [4000, 3000, { width: 1600 }],
  [640, 480, { width: 640 }],
])('a %i by %i picture is resized to %j', async (width, height, size) => {
  const taken = path.join(Paths.cache, 'taken.jpg');
  fs.writeFileSync(taken, Uint8Array.of(1, 2));
  phone.size = [width, height];
  expect([[...(await shrinkPhoto(taken))], phone.resizedTo]).toEqual([[1, 2], size]);
});

describe('a GPS fix', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function fixWhen(timestamp) {
    Location.getCurrentPositionAsync.mockImplementation(async () => ({
      timestamp: timestamp(),
      coords: { latitude: 1, longitude: 2, accuracy: 3 },
    }));
    return Promise.all([freshFix(), jest.runAllTimersAsync()]).then(([fix]) => fix);
  }

  test('that stays ten minutes old is never used', async () => {
    const old = Date.now() - 600_000;
    expect(await fixWhen(() => old)).toBeNull();
  });

  test('is still accepted when the phone’s clock is years wrong', async () => {
    expect(await fixWhen(() => Date.now() - 8 * 365 * 86_400_000)).toMatchObject({ lat: 1, lng: 2, accuracyM: 3 });
  });
});

test('a GPS fix at 0, 0 is no fix', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockImplementation(async () => ({
    timestamp: Date.now(),
    coords: { latitude: 0, longitude: 0, accuracy: 3 },
  }));
  expect((await Promise.all([freshFix(), jest.runAllTimersAsync()]))[0]).toBeNull();
  jest.useRealTimers();
});

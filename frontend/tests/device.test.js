import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Location from 'expo-location';
import { asUpload, clearScratch } from '@/services/files';
import { freshFix } from '@/services/location';
import { shrinkPhoto } from '@/services/photos';
import { Paths } from '@/testing/native-storage';

jest.mock('expo-image-manipulator', () => ({ SaveFormat: {}, ImageManipulator: { manipulate: jest.fn() } }));

beforeEach(() => {
  Paths.cache = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-cache-'));
});
afterEach(() => fs.rmSync(Paths.cache, { recursive: true }));

test('a photo is uploaded from a file, which is gone afterwards', () => {
  const { part, release } = asUpload(Uint8Array.of(1, 2, 3));
  expect([part.type, [...fs.readFileSync(part.uri)]]).toEqual(['image/jpeg', [1, 2, 3]]);
  release();
  expect(fs.existsSync(part.uri)).toBe(false);
});

test('the plain copy of an interrupted upload is removed at the next start', () => {
  asUpload(Uint8Array.of(1, 2, 3));
  clearScratch();
  expect(fs.readdirSync(Paths.cache)).toEqual([]);
});

test.each([
  [3000, 4000, { height: 1600 }],
  [4000, 3000, { width: 1600 }],
  [640, 480, { width: 640 }],
])('a %i by %i picture is resized to %j, and leaves no plain copy', async (width, height, size) => {
  const [taken, saved] = ['taken.jpg', 'saved.jpg'].map((name) => path.join(Paths.cache, name));
  for (const file of [taken, saved]) fs.writeFileSync(file, 'picture');
  const context = {
    renderAsync: async () => ({ width, height, saveAsync: async () => ({ uri: saved, base64: 'AQI=' }) }),
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect([...(await shrinkPhoto(taken))]).toEqual([1, 2]);
  expect(context.resize).toHaveBeenCalledWith(size);
  expect(fs.readdirSync(Paths.cache)).toEqual([]);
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

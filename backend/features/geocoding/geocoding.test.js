import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startRollout } from '#testing/rollout.js';
import { freshSettings, startStandIn } from '#testing/stand-in.js';
import { importAddresses } from './import.js';

// The houses are made up. Each has a latitude of its own, by which the tests know it.
const HEADING = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';
const HOUSES = `${HEADING}
-122.42,37.701,27,OCTAVIA ST,,San Francisco,,CA,94102
-122.42,37.702,27A,OCTAVIA ST,,San Francisco,,CA,94102
-122.42,37.703,31 1/2,OCTAVIA ST,,San Francisco,,CA,94102
-122.42,37.704,4,OCTAVIA ST,,San Francisco,,CA,94102
-122.42,37.705,5,09TH ST,,San Francisco,,CA,94103
-122.42,37.706,8,ELM ST,,San Francisco,,CA,94102
-122.42,37.707,10,ELM AVE,,San Francisco,,CA,94102
-122.42,37.708,100,SOUTH QUARRY AVE,,San Francisco,,CA,94103
-122.42,37.709,12,MAIN ST,,San Francisco,,CA,94105
-121.49,38.581,12,MAIN ST,,Sacramento,,CA,95814
-121.49,38.582,14,MAIN ST,,Sacramento,,CA,95814
-122.42,37.711,3,MILL RD,,San Francisco,,CA,94102
-122.42,37.731,3,MILL RD,,San Francisco,,CA,94110
-122.42,37.7121,60,TOWER PL,1,San Francisco,,CA,94102
-122.42,37.7123,60,TOWER PL,2,San Francisco,,CA,94102
-122.42,37.713,70,TOWER PL,1,San Francisco,,CA,94102
-122.42,37.716,70,TOWER PL,2,San Francisco,,CA,94102
-122.42,37.717,9,E ST,,San Francisco,,CA,94102
-72.68,41.761,6,BIRCH ST,,Hartford,,CT,06103
13.4,52.521,5,Mühlenstraße,,Berlin,,,10243
3.35,6.601,14,Lantern Close,,,,,`;

let backend, rollout;
const load = (text, options) => importAddresses(backend.platform, Readable.from([Buffer.from(text)]), options);
const ask = (address, user = rollout.supervisor) => user.call('POST', '/geocode', { address });
const stored = () =>
  backend.sql('select street, place, number, south, north, west, east from houses order by 1, 2, 3, 4');

beforeAll(async () => {
  backend = await startStandIn();
  rollout = await startRollout(backend);
  await load(HOUSES);
});
afterAll(() => backend.close());

describe('POST /geocode', () => {
  test.each([
    ['27 Octavia Street', 37.701],
    ['27 octavia st., san francisco, CA 94102-1234, USA', 37.701],
    ['27 Octavia St San Francisco California', 37.701],
    ['No. 27, Octavia Street', 37.701],
    ['27 Octavia', 37.701],
    ['Apt 4, 27 Octavia St', 37.701],
    ['27 Octavia St #4\nSan Francisco', 37.701],
    ['27a Octavia St', 37.702],
    ['27 A Octavia St', 37.702],
    ['31½ Octavia St', 37.703],
    ['5 Ninth Street', 37.705],
    ['100 S. Quarry Avenue', 37.708],
    ['12 Main St, Sacramento', 38.581],
    ['12 Main St 94105', 37.709],
    ['3 Mill Road, 94110', 37.731],
    ['60 Tower Place, 2nd floor', 37.7122],
    ['6 Birch St, CT 06103', 41.761],
    ['Muhlenstr. 5, 10243 Berlin', 52.521],
  ])('%j is one house', async (address, lat) => {
    expect((await ask(address)).body).toMatchObject({ lat: expect.closeTo(lat, 6), precision: 'house' });
  });

  test.each([
    ['25 Octavia St', 'street', 37.7],
    ['Octavia Street', 'street', 37.7],
    ['27B Octavia St', 'street', 37.7],
    ['31 Octavia St', 'street', 37.7],
    ['4/27 Octavia St', 'street', 37.7],
    ['27 Octavia St, Flat A', 'street', 37.7],
    ['27 Octavia St, San Francisco, CA 94110', 'street', 37.7],
    ['8 Elm', 'street', 37.7],
    ['6 Birch St, Connecticut', 'street', 41.76],
    ['8 Elm Avenue', 'street', 37.7],
    ['3 Mill Rd, San Francisco', 'street', 37.7],
    ['70 Tower Pl', 'street', 37.7],
    ['14 Lantern Close, Ikeja', 'street', 6.6],
    ['27 Octavia St, Sacramento, CA', 'town', 38.6],
    ['27 Octavia St, South San Francisco', 'town', 37.65],
    ['2 Unheard Road, Off Kano Road, Ikeja, Lagos State', 'town', 6.6],
    ['Lagos', 'town', 6.45],
    ['Lagos, Portugal', 'town', 37.1],
  ])('%j only centres the map, on the %s', async (address, precision, lat) => {
    expect((await ask(address)).body).toMatchObject({ lat: expect.closeTo(lat, 1), precision });
  });

  test.each([
    '12 Main St',
    '14 Main St',
    '27 Octavia Ave',
    '27 N Octavia St',
    '27 Octavia St N',
    '100 Quarry Ave',
    '9 East St',
    '6 Birch Ct',
    '27 Octavia St, Nowhereville',
    '12 Kano Street',
    'Springfield',
    '?',
  ])('%j gets no pin, and a request to place one', async (address) => {
    expect(await ask(address)).toMatchObject({
      status: 404,
      body: { message: expect.stringMatching(/place the pin/) },
    });
  });

  test('is for staff and supervisors, and needs an address', async () => {
    expect((await ask('27 Octavia St', rollout.staff)).status).toBe(200);
    expect((await ask('27 Octavia St', rollout.installer)).status).toBe(403);
    expect((await ask(' ')).status).toBe(422);
  });
});

describe('the import', () => {
  test.each([
    ['the same file', HOUSES],
    ['a BOM, CRLF and lower case', `\uFEFF${HOUSES.toLowerCase().replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', HOUSES.replaceAll(',', ';').replaceAll('.', ',')],
    ['formatted numbers', HOUSES.replaceAll(',94102', ',"94,102"').replace(',27,', ',27.0,')],
    ['tabs and CR', HOUSES.replaceAll(',', '\t').replaceAll('\n', '\r')],
    ['quotes', HOUSES.replace(/[^,\n]+/g, '"$&"')],
    ['a title, blank rows and a total', `"Our" addresses, 2026\n\n${HOUSES.replaceAll('\n', '\n,,,\n\n')}\nTotal,21`],
  ])('of %s stores the same houses', async (_, text) => {
    const before = await stored();
    expect((await load(text)).imported).toBe(21);
    expect(await stored()).toEqual(before);
  });

  const many = Array.from({ length: 4500 }, (_, index) => `3.3,6.5,${index + 1},LONG RD,,Ikeja,,,`).join('\n');

  test.each([
    ['3.3,north,1,NEW RD,,,,,', /^Line 4503: LAT is “north”/],
    ['550000,6.5,1,NEW RD,,,,,', /^Line 4503: LON .* degrees/],
    ['3,3,6,5,1,NEW RD,,,,,', /^Line 4503: there are 11 cells/],
    ['3.3,6.5,1,NEW R', /^Line 4503: there are 4 cells/],
    ['3.3,6.5,1,"NEW RD,,,,,\n3.3,6.5,2,NEW RD,,,,,', /^Line 4503: a quotation mark/],
    ['3.3,6.5,1,CAFÉ RD,,,,,', /^Line 4503: .* UTF-8/],
  ])('stops at %j and changes nothing', async (row, message) => {
    const before = await stored();
    await expect(load(Buffer.from(`Title\n${HEADING}\n${many}\n${row}`, 'latin1'))).rejects.toThrow(message);
    expect(await stored()).toEqual(before);
  });

  test('refuses a file with no heading, or no house', async () => {
    await expect(load(many)).rejects.toThrow(/No heading/);
    await expect(load(HEADING)).rejects.toThrow(/No row/);
  });

  test('shows progress, and counts the rows that hold no house', async () => {
    const progress = [];
    const onProgress = ({ imported }) => progress.push(imported);
    const counts = await load(`${HEADING}\n${many}\n,,1,NEW RD,,,,,\n3.3,6.5,,NEW RD,,,,,`, { onProgress });
    expect(counts).toEqual({ imported: 4500, skipped: 2 });
    expect(progress).toEqual([2000, 4000, 4500]);
  });

  test('corrects a point, but keeps a distant namesake from another file apart', async () => {
    const at = (lat) => load(`${HEADING}\n3.35,${lat},1,KILN RD,,,,,`);
    await at(6.501);
    await at(6.505);
    expect((await ask('1 Kiln Rd')).body).toEqual({ lat: 6.505, lng: 3.35, precision: 'house' });
    await at(9.05);
    expect((await ask('1 Kiln Rd')).body.precision).not.toBe('house');
  });

  test('runs as a command', async () => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-addresses-'));
    onTestFinished(() => fs.rmSync(folder, { recursive: true }));
    fs.writeFileSync(path.join(folder, 'houses.csv'), HOUSES);
    const cli = fileURLToPath(new URL('../../cli.js', import.meta.url));
    const options = { cwd: folder, env: await freshSettings() };
    const run = (file) => promisify(execFile)(process.execPath, [cli, 'import-addresses', file], options);
    expect((await run('houses.csv')).stdout).toMatch(/^Imported 21 rows/);
    await expect(run('absent.csv')).rejects.toMatchObject({ stderr: expect.stringMatching(/^Nothing was imported/) });
  });
});

describe('GET /towns', () => {
  const askFor = (box) => rollout.installer.call('GET', `/towns?${new URLSearchParams(box)}`);

  test('names the towns in a box, and no others', async () => {
    const { body } = await askFor({ south: 6.58, north: 6.62, west: 3.32, east: 3.35 });
    expect(body.items.map(({ name }) => name).sort()).toEqual(['Agege', 'Ikeja']);
  });

  test('the whole world gives at most 100, and a box beyond it is refused', async () => {
    const world = { south: -90, north: 90, west: -180, east: 180 };
    expect((await askFor(world)).body.items.length).toSatisfy((count) => count > 30 && count <= 100);
    expect((await askFor({ ...world, north: 91 })).status).toBe(422);
  });
});

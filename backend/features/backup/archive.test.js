import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createCipher } from '#platform/cipher.js';
import { StartError } from '#platform/config.js';
import { scratchFolder } from '#testing/installation.js';
import { openFrames, sealFrames } from './archive.js';

const cipher = createCipher(randomBytes(32));
const VALUES = [{ first: 1 }, { second: 'two' }, { third: [3] }];

async function collect(stream) {
  const items = [];
  for await (const item of stream) items.push(item);
  return items;
}

const seal = () => collect(sealFrames(cipher, VALUES));

async function open(...parts) {
  const file = await fs.open(path.join(scratchFolder(), 'backup'), 'w+');
  await file.write(Buffer.concat(parts));
  return collect(openFrames(cipher, file)).finally(() => file.close());
}

test('what was sealed comes back', async () => {
  expect(await open(...(await seal()))).toEqual(VALUES);
});

test('a cut at any byte, and a change to any byte, is noticed', async () => {
  const whole = Buffer.concat(await seal());
  for (let at = 0; at < whole.length; at += 1) {
    await expect(open(whole.subarray(0, at))).rejects.toThrow(StartError);
    const changed = whole.map((byte, index) => (index === at ? byte ^ 1 : byte));
    await expect(open(changed)).rejects.toThrow(StartError);
  }
});

test('frames cannot be dropped, reordered, added or taken from another backup', async () => {
  const [heading, first, second, third, end] = await seal();
  const foreignSecond = (await seal())[2];
  for (const frames of [
    [first, third, end],
    [first, third, second, end],
    [first, second, third, end, end],
    [first, foreignSecond, third, end],
  ])
    await expect(open(heading, ...frames)).rejects.toThrow('damaged');
});

test('another kind of file and a later format are named', async () => {
  await expect(open(Buffer.from('serial,status\n'))).rejects.toThrow('not a Meter Tracker backup');
  await expect(open(Buffer.from('meter-tracker backup 2 id\n'))).rejects.toThrow('newer than this release');
});

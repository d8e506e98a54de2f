import { once } from 'node:events';
import http from 'node:http';
import fc from 'fast-check';
import { Upload } from 'tus-js-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { caller } from '#testing/caller.js';
import { newInstallation } from '#testing/installation.js';
import { announce, chunkHeaders, offsetOf, sendChunk, sendRest, uploadPath } from '#testing/originals.js';
import { newPhoto, startRollout } from '#testing/rollout.js';
import { sharedRollout, statusesOf } from '#testing/shared-rollout.js';
import { onPostgres, startStandIn } from '#testing/stand-in.js';
import { LEAST_PART_BYTES } from '../../routines/photos.js';

const world = sharedRollout();
const REAL_SIZE = [816, 612];

/** A PATCH whose body the test writes. Without `length` it is chunked. */
function openPatch({ url, accessToken }, path, offset, length) {
  const headers = { ...chunkHeaders(offset), authorization: `Bearer ${accessToken}` };
  if (length) headers['content-length'] = length;
  const request = http.request(url + path, { method: 'PATCH', headers, agent: false });
  onTestFinished(() => request.destroy());
  return request.on('error', () => {});
}

async function newUpload(size = REAL_SIZE) {
  const { installer, staff, backend, meterIn } = world;
  const photo = await newPhoto(...size);
  const record = await announce(installer, await meterIn('in_progress'), [photo]);
  const path = uploadPath(record);
  const parts = () => backend.sql('select from upload_parts where installation_id = $1', [record.id]);
  return {
    photo,
    path,
    parts,
    offset: () => offsetOf(installer, path),
    open: (offset, length) => openPatch(installer, path, offset, length),
    async expectToFinish() {
      await sendRest(installer, path, photo);
      expect(photo.equals(await staff.get(record.photoUrls[0]))).toBe(true);
      expect([await offsetOf(installer, path), await parts()]).toEqual([photo.length, []]);
    },
  };
}

describe('the protocol', () => {
  test('serves tus-js-client, through a lost reply', async () => {
    const { backend, installer } = world;
    const { photo, path, offset, expectToFinish } = await newUpload();
    await sendChunk(installer, path, 0, photo.subarray(0, 777));
    backend.switchboard.loseReply(/^PATCH .*originals/);
    await new Promise((onSuccess, onError) => {
      const headers = { authorization: `Bearer ${installer.accessToken}` };
      const uploadUrl = backend.url + path;
      new Upload(photo, { uploadUrl, headers, chunkSize: 16_384, retryDelays: [0], onSuccess, onError }).start();
    });
    expect(await offset()).toBe(photo.length);
    await expectToFinish();
  });

  test('answers with few headers', async () => {
    const { photo, path } = await newUpload();
    const namesIn = ({ headers }) => [...headers.keys()].filter((name) => !/^(date|connection|keep-alive)$/.test(name));
    const patched = await world.installer.call('PATCH', path, photo.subarray(0, 9), chunkHeaders(0));
    expect([patched.status, patched.headers.get('upload-offset')]).toEqual([204, '9']);
    expect(namesIn(patched)).toEqual(['cache-control', 'tus-resumable', 'upload-offset']);
    expect(Object.fromEntries((await world.installer.call('HEAD', path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'upload-offset': '9',
      'upload-length': String(photo.length),
    });
    expect((await world.anyone.call('OPTIONS', path)).headers.get('tus-version')).toBe('1.0.0');
  });

  test.each([
    [{ 'upload-offset': '9' }, 409, { code: 'wrong_offset', offset: 10 }],
    [{ 'upload-offset': '11' }, 409, { code: 'wrong_offset', offset: 10 }],
    [{ 'upload-offset': '9'.repeat(400) }, 409, { code: 'wrong_offset' }],
    [{ 'upload-offset': '' }, 400, { code: 'bad_request' }],
    [{ 'upload-offset': '1e1' }, 400, { code: 'bad_request' }],
    [{ 'content-type': 'application/json' }, 415, { code: 'wrong_media_type' }],
    [{ 'tus-resumable': '0.2.2' }, 412, { code: 'wrong_protocol' }],
  ])('refuses %j with %i, and changes nothing', async (headers, status, body) => {
    const { photo, path, offset } = await newUpload([32, 24]);
    await sendChunk(world.installer, path, 0, photo.subarray(0, 10));
    const reply = await world.installer.call('PATCH', path, photo.subarray(10), { ...chunkHeaders(10), ...headers });
    expect([reply, await offset()]).toMatchObject([{ status, body }, 10]);
  });

  test.each(['declared', 'chunked'])('refuses more bytes than were announced, in a %s body', async (kind) => {
    const { photo, open, offset } = await newUpload([32, 24]);
    const request = open(0, kind === 'declared' && photo.length + 1);
    request.write(Buffer.concat([photo, Buffer.of(0)]));
    const [reply] = await once(request.end(), 'response');
    expect([reply.statusCode, await offset()]).toEqual([413, 0]);
  });

  test('tells a repeat of the last chunk that the photo is whole', async () => {
    const { photo, path, expectToFinish } = await newUpload([32, 24]);
    await expectToFinish();
    const repeat = await world.installer.call('PATCH', path, photo, chunkHeaders(0));
    expect(repeat).toMatchObject({ status: 409, body: { offset: photo.length } });
  });

  test('passes over the bytes that it has, when a chunk says that it may overlap them', async () => {
    const { photo, path, offset, expectToFinish } = await newUpload([200, 150]);
    const send = (from, to) =>
      world.installer.call('PATCH', path, photo.subarray(from, to), {
        ...chunkHeaders(from),
        'upload-overlap': 'skip',
      });
    for (const [from, to, status, reached] of [
      [0, 500, 204, 500],
      [100, 900, 204, 900],
      [100, 300, 204, 900],
      [901, 999, 409, 900],
      [0, photo.length, 204, photo.length],
      [0, photo.length, 204, photo.length],
    ])
      expect([(await send(from, to)).status, await offset()]).toEqual([status, reached]);
    await expectToFinish();
  });

  test('takes several megabytes in one body', async () => {
    const { photo, expectToFinish } = await newUpload([2400, 1800]);
    expect(photo.length).toBeGreaterThan(2 * 2 ** 20);
    await expectToFinish();
  });
});

describe('an upload resumes from the byte it reached', () => {
  test('wherever its bodies are cut', async () => {
    const cuts = fc.array(fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 70_000 })), {
      minLength: 1,
      maxLength: 4,
    });
    const resumes = fc.asyncProperty(cuts, async (lengths) => {
      const { photo, open, offset, expectToFinish } = await newUpload();
      let reached = 0;
      for (const length of lengths) {
        const request = open(reached, photo.length - reached);
        request.write(photo.subarray(reached, (reached += length)), () => request.socket.end());
        await expect.poll(offset).toBe(reached);
      }
      await expectToFinish();
    });
    await fc.assert(resumes, { seed: 20270107, numRuns: 8, endOnFailure: true });
  });

  test('when the link falls silent, and the old request cannot spoil it on waking', async () => {
    const { photo, path, open, offset, expectToFinish } = await newUpload();
    const silent = open(0, 9000);
    silent.write(photo.subarray(0, 5000));
    await expect.poll(offset).toBe(5000);
    await sendChunk(world.installer, path, 5000, photo.subarray(5000, 6000));
    const [reply] = await once(silent.end(photo.subarray(5000, 9000)), 'response');
    expect([reply.statusCode, await offset()]).toEqual([409, 6000]);
    await expectToFinish();
  });

  test('when the same body goes on after a pause', async () => {
    const { photo, open, offset, expectToFinish } = await newUpload();
    const paused = open(0, photo.length);
    paused.write(photo.subarray(0, 100));
    await expect.poll(offset).toBe(100);
    const [reply] = await once(paused.end(photo.subarray(100)), 'response');
    expect([reply.statusCode, reply.headers['upload-offset']]).toEqual([204, String(photo.length)]);
    await expectToFinish();
  });

  test('when the server is stopped in the middle of a body, which it does not wait for', async () => {
    const installation = await newInstallation();
    const server = await installation.start();
    const { installer, meterIn } = await startRollout(server);
    const photo = await newPhoto(...REAL_SIZE);
    const record = await announce(installer, await meterIn('in_progress'), [photo]);
    openPatch(installer, uploadPath(record), 0, photo.length).write(photo.subarray(0, 5000));
    await expect.poll(() => offsetOf(installer, uploadPath(record))).toBe(5000);
    expect(await server.stop()).toMatchObject({ code: 0 });

    await installation.start();
    await sendChunk(installer, uploadPath(record), 5000, photo.subarray(5000));
    expect(photo.equals(await installer.get(record.photoUrls[0]))).toBe(true);
  });

  test('when copies of each chunk race, through two servers where there can be two', async () => {
    const { installer, backend } = world;
    const other = onPostgres ? await startStandIn({ ...backend.env, PORT: '0' }) : backend;
    if (onPostgres) onTestFinished(other.close);
    const senders = [backend, other, backend, other].map(({ url }) => caller(url, installer.accessToken));
    const { photo, path, offset, expectToFinish } = await newUpload([200, 150]);
    for (let at = 0; at < photo.length; at = await offset()) {
      const ends = senders.map((_, index) => at + 900 * (index + 1));
      const statuses = await statusesOf(senders.map((one, n) => sendChunk(one, path, at, photo.subarray(at, ends[n]))));
      if (ends.at(-1) < photo.length) expect(statuses).toEqual([200, 409, 409, 409]);
      else expect(statuses.join()).toMatch(/^200(,200)*(,409)*$/);
    }
    await expectToFinish();
  });
});

test('one-byte chunks do not make a row each', async () => {
  const { photo, path, parts, expectToFinish } = await newUpload();
  const first = LEAST_PART_BYTES - 50;
  await sendChunk(world.installer, path, 0, photo.subarray(0, first));
  await sendRest(world.installer, path, photo.subarray(0, first + 100), 1);
  expect(await parts()).toHaveLength(2);
  await expectToFinish();
});

import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { pkcePair, caller } from '#testing/caller.js';
import { CUSTOMER, newPhoto } from '#testing/rollout.js';
import { openShelves } from '@/services/storage/shelves';
import { createVault } from '@/services/storage/vault';
import { asUpload } from '@/services/upload-part.web';
import { ownRecord, withOwnWork } from '@/stores/queue/ledger';
import { resources } from '@/stores/resources';
import { createSession } from '@/stores/session';
import { TIMING } from '@/stores/timing';
import { Paths } from './native-storage';
import { startSignal } from './signal';

const QUICK = {
  ...TIMING,
  heartbeatMs: 400,
  pollMs: 200,
  reconnectFirstMs: 20,
  reconnectMostMs: 100,
  resendFirstMs: 10,
  resendMostMs: 50,
  reloadAfterFailureMs: 50,
  saveCacheMs: 10,
  reportMs: 20,
  refetchesPerSecond: 200,
};

/** Gives the test file's phones a documents folder. */
export function withPhoneDisk() {
  const disk = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-phone-'));
  beforeAll(() => {
    Paths.document = path.join(disk, 'Documents');
  });
  afterAll(() => fs.rmSync(disk, { recursive: true, maxRetries: 5 }));
}

/** The app's real session, stores, queue, socket and storage code, behind a signal that can fail. */
export async function startPhone(backend, timing) {
  const signal = await startSignal(backend.url);
  const secrets = new Map();
  const wakers = new Set();
  const pushes = [];
  const frames = [];
  const pushToken = `local:${randomUUID()}`;
  const device = {
    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url);
        this.on('message', (bytes) => frames.push(JSON.parse(bytes)));
      }
    },
    newId: randomUUID,
    secrets: {
      read: async (name) => secrets.get(name),
      write: async (name, text) => secrets.set(name, text),
      remove: async (name) => secrets.delete(name),
    },
    openVault: async (uid) => createVault(await openShelves(uid)),
    asUpload,
    previewOf: (original) => sharp(original).resize(16).jpeg().toBuffer(),
    // The local PushChannel: a made-up token, and messages from the test's own server.
    alerts: {
      obtainToken: async () => pushToken,
      show: async (notification) => pushes.push(notification),
      async clear() {},
    },
    onWake(handler) {
      wakers.add(handler);
      return () => wakers.delete(handler);
    },
  };
  const launch = () => createSession({ ...device, baseUrl: signal.url }, { ...QUICK, ...timing });
  let session = launch();
  const workspace = () => session.store.getState().workspace;

  const phone = {
    signal,
    secrets,
    pushes,
    /** Whether the server would push to this phone. */
    isRegistered: async () =>
      (await caller(backend.url, JSON.parse(secrets.get('sign-in')).accessToken).get('/me')).pushToken === pushToken,
    frames,
    workspace,
    session: () => session,
    ledger: () => workspace().queue.store.getState(),
    /** The sent records whose originals are still to go. */
    uploads: () => phone.ledger().finished.filter(({ upload }) => upload),
    connection: () => workspace().connection.store.getState().state,
    shown: (resource) => workspace().cache.read(resource).data,
    jobs: () => phone.shown(resources.jobs)?.items.map((job) => withOwnWork(job, phone.ledger())) ?? [],
    job: (serial) => phone.jobs().find((job) => job.serial === serial),
    wake: () => wakers.forEach((handler) => handler()),

    async signIn({ email }) {
      const { codeChallenge, codeVerifier } = pkcePair();
      await caller(backend.url).post('/auth/code', { email, codeChallenge });
      const state = randomUUID();
      await session.resume();
      await session.beginSignIn({ state, codeVerifier });
      await session.finishSignIn(`?${new URLSearchParams({ state, email, code: backend.codeFor(email) })}`);
      return phone;
    },

    /** Kills the app and opens it again. `meanwhile` runs while it is closed. */
    async restart(meanwhile) {
      workspace()?.stop();
      await signal.cutOffApp();
      await meanwhile?.();
      session = launch();
      await session.resume();
    },

    start: (serial) => workspace().queue.add('start', phone.job(serial), {}),
    fail: (serial) => workspace().queue.add('fail', phone.job(serial), { reason: 'customer_absent' }),
    undoStart: (serial) => workspace().queue.add('undo_start', phone.job(serial), {}),
    amend(serial, change = { reading: 30 }) {
      const { reading, sealNo, accountNo } = ownRecord(phone.job(serial), phone.ledger());
      return workspace().queue.add('amend', phone.job(serial), { reading, sealNo, accountNo, ...change });
    },
    /** Gives the first original's bytes. */
    async install(serial, { record, job = phone.job(serial), photos } = {}) {
      const originals = photos ?? [await newPhoto()];
      const { accountNo, lat, lng } = CUSTOMER;
      await workspace().queue.openDraft(job);
      for (const photo of originals) await workspace().queue.addPhoto(serial, photo);
      await workspace().queue.add('install', job, {
        confirmedSerial: serial,
        reading: 3,
        sealNo: randomUUID(),
        accountNo,
        lat,
        lng,
        accuracyM: 5,
        ...record,
      });
      return originals[0];
    },

    close() {
      workspace()?.stop();
      signal.close();
    },
  };
  return phone;
}

/** A phone that lasts for one test, signed in as `user`. */
export async function phoneOf(backend, user, timing) {
  const phone = await startPhone(backend, timing);
  onTestFinished(phone.close);
  return phone.signIn(user);
}

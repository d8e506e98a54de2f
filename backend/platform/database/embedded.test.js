import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { caller } from '#testing/caller.js';
import { newInstallation } from '#testing/installation.js';
import { onPostgres } from '#testing/stand-in.js';
import { readConfig } from '../config.js';
import { openStore } from '../index.js';
import { tidyEmbedded } from '../upkeep.js';
import { folderIn } from './embedded.js';

const MB = 2 ** 20;

async function openOnDisk() {
  const store = await openStore(readConfig((await newInstallation()).env));
  onTestFinished(() => store.db.close());
  const sql = async (text) => (await store.db.withOwner((owner) => owner.query(text))).rows;
  return { store, sql, log: path.join(folderIn(store.config.dataDir), 'pg_wal') };
}

const statsIn = (folder) => fs.readdirSync(folder).map((name) => fs.statSync(path.join(folder, name)));

/** Gives the inode of each file that reaches the disk from now on. */
function watchSyncs() {
  const synced = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  onTestFinished(() => spy.mockRestore());
  return synced;
}

describe.skipIf(onPostgres)('the embedded database', () => {
  test('syncs its log before each commit is acknowledged, and its tables at a checkpoint', async () => {
    const { store, sql, log } = await openOnDisk();
    await sql('create table notes (id int)');
    const synced = watchSyncs();
    for (let id = 0; id < 5; id += 1) {
      synced.length = 0;
      await sql(`insert into notes values (${id})`);
      expect(statsIn(log).some(({ ino }) => synced.includes(ino))).toBe(true);
    }
    await tidyEmbedded(store);
    const [{ file }] = await sql(`select pg_relation_filepath('notes') as file`);
    expect(synced).toContain(fs.statSync(path.join(log, '..', file)).ino);
  });

  test('stays small under endless updates, because upkeep vacuums and checkpoints', async () => {
    const { store, sql, log } = await openOnDisk();
    const tableBytes = async () => (await sql(`select pg_total_relation_size('churn') as bytes`))[0].bytes;
    await sql(`create table churn as select id, repeat('x', 1000) as filler from generate_series(1, 8000) id`);
    const fresh = await tableBytes();
    // Left alone, this makes a table 26 times its size, and 200 MB of log.
    for (let round = 0; round < 25; round += 1) {
      await sql('update churn set id = id + 1');
      await tidyEmbedded(store);
    }
    expect(await tableBytes()).toBeLessThan(3 * fresh);
    expect(statsIn(log).reduce((sum, { size }) => sum + size, 0)).toBeLessThan(100 * MB);
  });

  test('starts after a kill during its first creation', async () => {
    const installation = await newInstallation({ ENCRYPTION_KEY: '' });
    const folder = folderIn(installation.env.DATA_DIR);
    const creating = installation.begin(['start']);
    await expect.poll(() => fs.existsSync(`${folder}.new/PG_VERSION`), { interval: 1, timeout: 100_000 }).toBe(true);
    await creating.stop('SIGKILL');
    expect(fs.existsSync(folder)).toBe(false);

    expect(await caller((await installation.start()).url).get('/health')).toEqual({ status: 'ready' });
  });
});

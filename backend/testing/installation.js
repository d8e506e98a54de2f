import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { readConfig } from '#platform/config.js';
import { folderIn } from '#platform/database/embedded.js';
import { photoFolderIn } from '#platform/photos/files.js';
import { inTransaction } from '../features/backup/connection.js';
import { freePort } from './cluster.js';
import { launch, listening } from './launch.js';
import { freshSettings } from './stand-in.js';

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-scratch-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

export const filesUnder = (folder) =>
  (fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [])
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile());

// Making an embedded database takes seconds, and unpacking an empty one does not.
function unpackEmptyDatabase({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL || fs.existsSync(DATA_DIR)) return;
  fs.mkdirSync(folderIn(DATA_DIR), { recursive: true });
  execFileSync('tar', ['-xf', process.env.TEST_SNAPSHOT, '-C', folderIn(DATA_DIR)], { stdio: 'ignore' });
}

/**
 * An installation as an operator has it: real processes, on a database of the kind under test that is on disk.
 * A setting of '' is unset. Whatever still runs is killed when the test ends.
 */
export async function newInstallation(settings) {
  const folder = scratchFolder();
  const env = {
    DATA_DIR: path.join(folder, 'data'),
    PORT: String(await freePort()),
    REQUESTS_PER_MINUTE: '1000000',
    ...(await freshSettings()),
    ...settings,
  };
  const processes = [];
  onTestFinished(() => Promise.all(processes.map((running) => running.stop('SIGKILL'))));

  const asOwner = (work) => inTransaction(readConfig(env), 'read write', work);

  function begin(args, more) {
    processes.push(launch(args, { ...env, ...more }));
    return processes.at(-1);
  }

  return {
    env,
    folder,
    begin,
    /** Runs a command to its end, and gives `{ code, output }`. */
    run: (args, more) => begin(args, more).ended,
    start(more) {
      unpackEmptyDatabase(env);
      return listening(begin(['start'], more));
    },
    /** Runs `work(client)` as the owner. The embedded database must not be in use. */
    asOwner,
    /** The photos that lie in files, as `{ id, md5 }` in the order of their ids. */
    photoFiles: () =>
      filesUnder(photoFolderIn(env.DATA_DIR))
        .sort()
        .map((file) => ({ id: path.basename(file), md5: hash('md5', fs.readFileSync(file)) })),
    sql: (text) => asOwner(async (client) => (await client.query(text)).rows),
  };
}

/** Matches the end of a command that was refused in words, with no stack trace. */
export const refusedWith = (words) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^(?!.*\\n\\s+at ).*${words}`, 's')),
});

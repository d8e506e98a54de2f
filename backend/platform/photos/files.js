import fs from 'node:fs/promises';
import path from 'node:path';

const unlessMissing = (reading) => reading.catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));

async function syncFolder(folder) {
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

export const photoFolderIn = (dataDir) => path.join(dataDir, 'photos');

/** A shelf with a file for each photo. A file has its name only once it is whole and on disk. */
export function fileShelf(dataDir) {
  const root = photoFolderIn(dataDir);
  const fileOf = (id) => path.join(root, id.slice(0, 2), id);
  const unfinishedOf = (id) => `${fileOf(id)}.new`;
  const durableFolders = new Set();

  async function makeFolder(folder) {
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    if (!durableFolders.has(folder)) await Promise.all([root, dataDir].map(syncFolder));
    durableFolders.add(folder);
  }

  return {
    async put(id, sealed) {
      const folder = path.dirname(fileOf(id));
      await makeFolder(folder);
      await fs.writeFile(unfinishedOf(id), sealed, { mode: 0o600, flush: true });
      await fs.rename(unfinishedOf(id), fileOf(id));
      await syncFolder(folder);
    },
    get: (id) => unlessMissing(fs.readFile(fileOf(id))),
    has: async (id) => Boolean(await unlessMissing(fs.stat(fileOf(id)))),
    remove: (id) => Promise.all([fileOf(id), unfinishedOf(id)].map((file) => fs.rm(file, { force: true }))),
  };
}

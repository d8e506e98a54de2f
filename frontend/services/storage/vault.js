const FORMAT = 1;

/**
 * One user's encrypted storage, over the platform's `shelves`. Records are JSON under a name; photos are bytes
 * under a path relative to the user's own folder, which may move.
 */
export function createVault({ records, photos, seal, unseal, ...coordination }) {
  return {
    ...coordination,
    names: records.names,
    remove: records.remove,
    removePhoto: photos.remove,

    async read(name) {
      const sealed = await records.read(name);
      if (!sealed) return undefined;
      const { format, value } = JSON.parse(new TextDecoder().decode(await unseal(sealed)));
      if (format > FORMAT) throw new Error('A newer version of the app saved the data on this device. Update the app.');
      return value;
    },
    write: async (name, value) =>
      records.write(name, await seal(new TextEncoder().encode(JSON.stringify({ format: FORMAT, value })))),
    readPhoto: async (path) => unseal(await photos.read(path)),
    writePhoto: async (path, bytes) => photos.write(path, await seal(bytes)),
  };
}

const previewPath = (path) => `preview-${path}`;

/** The queue's photos. The ledger names an original by its path, and its preview lies beside it. */
export function createPhotos({ vault, device }) {
  /** Gives null if the phone cannot make one just now. */
  async function makePreview(path, original) {
    try {
      const preview = await device.previewOf(original);
      await vault.writePhoto(previewPath(path), preview);
      return preview;
    } catch {
      return null;
    }
  }

  return {
    async keep(original) {
      const path = `${device.newId()}.sealed`;
      await vault.writePhoto(path, original);
      await makePreview(path, original);
      return path;
    },
    /** Gives `{ original, preview }`. What the first release stored gets its preview now. */
    async read(path) {
      const original = await vault.readPhoto(path);
      return { original, preview: await vault.readPhoto(previewPath(path)).catch(() => makePreview(path, original)) };
    },
    remove: (path) => Promise.all([path, previewPath(path)].map(vault.removePhoto)),
  };
}

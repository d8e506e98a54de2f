const PREFIX = 'cache:';
const INDEX = `${PREFIX}index`;
const MOST_SAVED = 100;

/** The read cache on disk: the most recently saved entries, and those that are `pinned`. */
export function createSavedReads(vault, onEvicted) {
  // In turn, so that a save that is under way cannot land after a clear.
  const inTurn = (work) => vault.exclusively('cache', work);
  return {
    // Unlike the queue, a cache entry that cannot be read is simply fetched again.
    read: (key) => vault.read(PREFIX + key).catch(() => undefined),
    remove: (key) => inTurn(() => vault.remove(PREFIX + key)),
    save: (key, entry, pinned) =>
      inTurn(async () => {
        await vault.write(PREFIX + key, entry);
        if (pinned) return;
        const index = (await vault.read(INDEX)) ?? [];
        if (index.slice(0, MOST_SAVED / 2).includes(key)) return;
        const recent = [key, ...index.filter((other) => other !== key)];
        for (const evicted of recent.splice(MOST_SAVED)) {
          await vault.remove(PREFIX + evicted);
          onEvicted(evicted);
        }
        await vault.write(INDEX, recent);
      }),
    clear: () =>
      inTurn(async () => {
        for (const name of await vault.names()) if (name.startsWith(PREFIX)) await vault.remove(name);
      }),
  };
}

import { createStore, del, get, keys, set, update } from 'idb-keyval';

const IV_BYTES = 12;

function shelf(database) {
  const store = createStore(database, 'sealed');
  // Strict, so that "queued" is said only of what is on disk.
  const durable = (mode, work) =>
    store(mode, ({ transaction }) =>
      work(transaction.db.transaction('sealed', mode, { durability: 'strict' }).objectStore('sealed')),
    );
  return {
    read: (name) => get(name, store),
    write: (name, bytes) => set(name, bytes, durable),
    remove: (name) => del(name, store),
    names: () => keys(store),
  };
}

async function keyFor(uid) {
  const store = createStore('meter-tracker-keys', 'keys');
  const saved = await get(uid, store);
  if (saved) return saved;
  const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  // Two tabs may get here together, and the first one's key must stand.
  await update(uid, (existing) => existing ?? fresh, store);
  return get(uid, store);
}

/** In a browser: IndexedDB, with a key that scripts can use but not read. Tabs share it, and take turns. */
export async function openShelves(uid) {
  const key = await keyFor(uid);
  const channel = new BroadcastChannel(`meter-tracker-${uid}`);
  // Asks the browser not to evict unsent work when the disk runs low.
  navigator.storage.persist();

  return {
    async seal(bytes) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      return { iv, ciphertext: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes) };
    },
    unseal: async ({ iv, ciphertext }) =>
      new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext)),
    records: shelf(`meter-tracker-records-${uid}`),
    photos: shelf(`meter-tracker-photos-${uid}`),
    exclusively: (name, work) => navigator.locks.request(`${uid} ${name}`, work),
    tellOthers: () => channel.postMessage(null),
    hearOthers(handler) {
      channel.addEventListener('message', handler);
      return () => channel.removeEventListener('message', handler);
    },
  };
}

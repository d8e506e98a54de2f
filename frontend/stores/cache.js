import { createStore } from 'zustand/vanilla';
import { createSavedReads } from './saved-reads';
import { createThrottle } from './throttle';

const GONE = [403, 404];

/**
 * Keeps what screens show equal to the server. A screen watches a resource (see resources.js); events mark it
 * out of date, and it is fetched again. One fetch runs per resource, so an older reply never lands on a newer.
 *
 * `store.entries[key]` is `{ data, fetchedAt, error, slow, gone }`. `store.staleSince` is the age of the oldest
 * data on screen that could not be refreshed.
 */
export function createCache({ http, vault, timing, isLive, onSaved }) {
  const store = createStore(() => ({ entries: {}, staleSince: null }));
  const feeds = new Map();
  const entryOf = (key) => store.getState().entries[key] ?? {};
  const saved = createSavedReads(vault, (key) => !feeds.has(key) && setEntry(key, undefined));
  const watched = () => [...feeds.values()].filter((feed) => feed.watchers > 0);
  let stopped = false;

  const throttle = createThrottle({
    burst: timing.refetchBurst,
    perSecond: timing.refetchesPerSecond,
    due: () => watched().filter((feed) => feed.outdated && !feed.loading),
    run: (due) => due.forEach((feed) => fetchFeed(feed)),
  });

  function setEntry(key, entry) {
    const { [key]: replaced, ...others } = store.getState().entries;
    const entries = entry ? { ...others, [key]: entry } : others;
    const stale = watched()
      .filter((feed) => !feed.resource.incidental)
      .map((feed) => entries[feed.resource.key])
      .filter((shown) => shown?.data && (shown.error || shown.slow));
    store.setState({ entries, staleSince: stale.length ? Math.min(...stale.map(({ fetchedAt }) => fetchedAt)) : null });
  }

  /** `serial` names the one meter that changed; without it, anything may have. */
  function outdate(feed, serial) {
    if (!feed.outdated) feed.changed = new Set();
    feed.outdated = true;
    if (serial) feed.changed?.add(serial);
    else feed.changed = null;
    throttle.poke();
  }

  function consider(feed, event) {
    // Whether an event matters depends on the rows shown, and a fetch is about to replace those.
    if (feed.loading) feed.heard.push(event);
    else if (feed.resource.affectedBy(event, entryOf(feed.resource.key).data)) outdate(feed, event.serial);
  }

  function save(feed) {
    const { key, pinned, unsaved } = feed.resource;
    if (unsaved) return;
    feed.saving ??= setTimeout(
      async () => {
        feed.saving = null;
        const { data, fetchedAt } = entryOf(key);
        if (stopped || !data) return;
        // A full disk must not stop the screens; the next change tries again.
        await saved.save(key, { data, fetchedAt }, pinned).then(
          () => onSaved(key, data),
          () => {},
        );
      },
      pinned ? 0 : timing.saveCacheMs,
    );
  }

  function onFailure(feed, error) {
    const { key } = feed.resource;
    if (GONE.includes(error.status)) {
      setEntry(key, { error, gone: true });
      return saved.remove(key);
    }
    setEntry(key, { ...entryOf(key), error, slow: false });
    // When not live, the connection's polling is the retry.
    feed.retry = setTimeout(() => isLive() && outdate(feed), timing.reloadAfterFailureMs);
  }

  async function load(feed, more) {
    const { resource } = feed;
    const { data: previous, error } = entryOf(resource.key);
    const changed = feed.outdated && !error ? feed.changed : null;
    if (!more) feed.outdated = false;
    const slowTimer = setTimeout(
      () => setEntry(resource.key, { ...entryOf(resource.key), slow: true }),
      timing.slowReadMs,
    );
    try {
      const data = await resource.load({ http, previous, changed, more });
      if (stopped) return;
      setEntry(resource.key, { data, fetchedAt: Date.now(), error: more ? error : undefined });
      save(feed);
      if (resource.isPartial?.(data)) outdate(feed);
    } catch (failure) {
      if (!stopped) onFailure(feed, failure);
    } finally {
      clearTimeout(slowTimer);
    }
  }

  function fetchFeed(feed, more = false) {
    if (!more) clearTimeout(feed.retry);
    feed.loading = restore(feed.resource)
      .then(() => load(feed, more))
      .then(() => {
        feed.loading = null;
        for (const event of feed.heard.splice(0)) consider(feed, event);
        if (!feed.watchers) retire(feed);
        else if (feed.outdated) throttle.poke();
      });
    return feed.loading;
  }

  async function restore({ key, unsaved }) {
    if (unsaved || store.getState().entries[key]) return;
    const entry = await saved.read(key);
    if (entry && !store.getState().entries[key]) setEntry(key, entry);
  }

  function retire(feed) {
    const { key, unsaved } = feed.resource;
    if (feed.loading) return;
    clearTimeout(feed.retry);
    feeds.delete(key);
    const { data, fetchedAt } = entryOf(key);
    setEntry(key, unsaved || !data ? undefined : { data, fetchedAt });
  }

  /** Fetches at once, outside the throttle: the user asked. */
  async function reload(feed) {
    outdate(feed);
    await feed.loading;
    await (feed.loading ?? (feed.outdated && feed.watchers && fetchFeed(feed)));
  }

  return {
    store,
    restore,
    read: (resource) => entryOf(resource.key),

    watch(resource) {
      if (!feeds.has(resource.key)) feeds.set(resource.key, { resource, watchers: 0, heard: [] });
      const feed = feeds.get(resource.key);
      feed.watchers += 1;
      if (feed.watchers === 1) reload(feed);
      return () => {
        feed.watchers -= 1;
        if (!feed.watchers) retire(feed);
      };
    },

    async loadMore({ key }) {
      const feed = feeds.get(key);
      const cursor = entryOf(key).data?.nextCursor;
      if (!feed || !cursor || feed.extending) return;
      feed.extending = true;
      while (feed.loading) await feed.loading;
      if (feed.watchers && entryOf(key).data?.nextCursor) await fetchFeed(feed, true);
      feed.extending = false;
    },

    /** Data that no event has touched was still true when the connection was last heard, however long ago it came. */
    wasCurrentAt(moment) {
      for (const { resource, outdated, loading } of watched()) {
        const entry = entryOf(resource.key);
        if (entry.fetchedAt < moment && !outdated && !loading && !entry.error)
          setEntry(resource.key, { ...entry, fetchedAt: moment });
      }
    },

    hear: (event) => watched().forEach((feed) => consider(feed, event)),
    outdateAll: () => watched().forEach((feed) => outdate(feed)),
    reloadAll: () => Promise.all(watched().map(reload)),

    stop() {
      stopped = true;
      throttle.stop();
      for (const feed of feeds.values()) [feed.retry, feed.saving].forEach(clearTimeout);
    },

    /** Forgets everything but the pinned resources that are being watched. */
    clear() {
      const kept = watched()
        .map(({ resource }) => resource)
        .filter(({ pinned }) => pinned);
      store.setState({ entries: Object.fromEntries(kept.map(({ key }) => [key, entryOf(key)])), staleSince: null });
      return saved.clear();
    },
  };
}

import { createStore } from 'zustand/vanilla';
import { createSavedReads } from './saved-reads';
import { createThrottle } from './throttle';

const GONE = [403, 404];
const MOST_LINGERING = 5;

/**
 * Keeps what screens show equal to the server. A screen watches a resource (see resources.js); events mark it
 * out of date, and it is fetched again. One fetch runs per resource, so an older reply never lands on a newer.
 * A long list that `lingers` goes on noting events when nobody watches it, and fetches only those rows on return.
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
  const lengthOf = ({ resource }) => entryOf(resource.key).data?.items?.length ?? 0;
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

  /** `row` names the one row that changed; without it, anything may have. */
  function outdate(feed, row) {
    if (!feed.outdated) feed.changed = new Set();
    feed.outdated = true;
    if (row) feed.changed?.add(row);
    else feed.changed = null;
    if (feed.watchers) throttle.poke();
  }

  function consider(feed, event) {
    const { key, affectedBy, canWait, rowOf } = feed.resource;
    // Whether an event matters depends on the rows shown, and a fetch is about to replace those.
    if (feed.loading) return feed.heard.push(event);
    if (!affectedBy(event, entryOf(key).data)) return;
    const waitMs = canWait?.(event) ? timing.restMs - Math.abs(Date.now() - feed.askedAt) : 0;
    if (waitMs > 0) feed.resting ??= setTimeout(() => outdate(feed), waitMs);
    else outdate(feed, rowOf?.(event));
  }

  function save(feed, isPatch) {
    const { key, pinned, unsaved } = feed.resource;
    if (unsaved) return;
    // A list is sealed whole, so the longer it is, the more changes share one save.
    const waitMs = timing.saveCacheMs * Math.max(1, isPatch ? lengthOf(feed) / timing.longListRows : 0);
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
      pinned ? 0 : waitMs,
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
    if (!more) {
      clearTimeout(feed.resting);
      Object.assign(feed, { outdated: false, resting: null, askedAt: Date.now() });
    }
    const slowTimer = setTimeout(
      () => setEntry(resource.key, { ...entryOf(resource.key), slow: true }),
      timing.slowReadMs,
    );
    try {
      const data = await resource.load({ http, previous, changed, more });
      if (stopped) return;
      setEntry(resource.key, { data, fetchedAt: Date.now(), error: more ? error : undefined });
      save(feed, Boolean(changed));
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

  function forget({ resource: { key, unsaved }, resting }) {
    clearTimeout(resting);
    feeds.delete(key);
    const { data, fetchedAt } = entryOf(key);
    setEntry(key, unsaved || !data ? undefined : { data, fetchedAt });
  }

  function retire(feed) {
    const { key, lingers } = feed.resource;
    if (feed.loading) return;
    clearTimeout(feed.retry);
    const stays = lingers && lengthOf(feed) >= timing.longListRows && !entryOf(key).error;
    forget(feed);
    if (stays) feeds.set(key, feed);
    const lingering = [...feeds.values()].filter(({ watchers, loading }) => !watchers && !loading);
    lingering.slice(0, -MOST_LINGERING).forEach(forget);
  }

  /** Fetches what is out of date at once, outside the throttle: the user is waiting. */
  async function hurry(feed) {
    await feed.loading;
    await (feed.loading ?? (feed.outdated && feed.watchers && fetchFeed(feed)));
  }

  function reload(feed) {
    outdate(feed);
    return hurry(feed);
  }

  /** Whether events alone have told of all that changed since the last fetch. */
  function isFollowed({ resource }) {
    const { data, error } = entryOf(resource.key);
    return isLive() && data && !error;
  }

  return {
    store,
    restore,
    read: (resource) => entryOf(resource.key),

    watch(resource) {
      const isKnown = feeds.has(resource.key);
      if (!isKnown) feeds.set(resource.key, { resource, watchers: 0, heard: [] });
      const feed = feeds.get(resource.key);
      feed.watchers += 1;
      const catchUp = isKnown && resource.lingers && isFollowed(feed) ? hurry : reload;
      if (feed.watchers === 1) catchUp(feed);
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
      for (const { resource, outdated, resting, loading } of feeds.values()) {
        const entry = entryOf(resource.key);
        if (entry.fetchedAt < moment && !outdated && !resting && !loading && !entry.error)
          setEntry(resource.key, { ...entry, fetchedAt: moment });
      }
    },

    hear: (event) => feeds.forEach((feed) => consider(feed, event)),
    outdateAll: () => feeds.forEach((feed) => outdate(feed)),
    reloadAll: () => Promise.all(watched().map(reload)),

    /** Shows the user's own change without waiting for its `events` to arrive. */
    showChange: (events) =>
      Promise.all(
        watched().map((feed) => {
          if (!feed.resource.rowOf || !isFollowed(feed)) return reload(feed);
          for (const event of events) consider(feed, event);
          return hurry(feed);
        }),
      ),

    stop() {
      stopped = true;
      throttle.stop();
      for (const feed of feeds.values()) [feed.retry, feed.resting, feed.saving].forEach(clearTimeout);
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

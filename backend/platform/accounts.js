import { LRUCache } from 'lru-cache';
import { MINUTE, Refusal } from '#rules';

const ACTIVE_ACCOUNTS = `
  select u.uid, u.role, u.org_id as "orgId", (select time_zone from organisations where type = 'utility') as "timeZone"
  from users u join organisations o on o.id = u.org_id
  where u.uid = any ($1) and u.status = 'active' and o.active`;

/** Who a token's user is now. The database checks the same again in every query, so this may be a cache. */
export function createAccounts(db) {
  const cache = new LRUCache({ max: 50_000, ttl: 10 * MINUTE });
  let generation = 0;

  async function find(uid) {
    while (!cache.has(uid)) {
      const asked = generation;
      const [account] = await db.service.query(ACTIVE_ACCOUNTS, [[uid]]);
      if (asked !== generation) continue;
      if (!account) throw new Refusal('account_disabled');
      cache.set(uid, account);
    }
    return cache.get(uid, { allowStale: true });
  }

  /** Forgets one account, or all of them. */
  function forget(uid) {
    generation += 1;
    if (uid) cache.delete(uid);
    else cache.clear();
  }

  async function rolesOf(uids) {
    return new Map((await db.service.query(ACTIVE_ACCOUNTS, [uids])).map(({ uid, role }) => [uid, role]));
  }

  return { find, forget, rolesOf };
}

import { LRUCache } from 'lru-cache';
import sql from 'sql-template-tag';
import { MINUTE, Refusal } from '#rules';

const sessions = (ids) => sql`
  select s.id as "sessionId", u.uid, u.role, u.org_id as "orgId", s.ended, u.status = 'active' and o.active as active,
    (select time_zone from organisations where type = 'utility') as "timeZone"
  from sessions s join users u using (uid) join organisations o on o.id = u.org_id where s.id = any (${ids})`;

/** Who a session's user is now. `forget` must follow every change to a user or their sessions. */
export function createAccounts(db) {
  // For each uid, its accounts by session.
  const cache = new LRUCache({ max: 50_000, ttl: 10 * MINUTE });
  let generation = 0;

  async function find({ uid, sessionId }) {
    for (;;) {
      const known = cache.get(uid)?.get(sessionId);
      if (known) return known;
      const asked = generation;
      const [{ ended, active, ...account } = { ended: true }] = await db.service.query(sessions([sessionId]));
      if (asked !== generation) continue;
      if (active === false) throw new Refusal('account_disabled');
      if (ended) throw new Refusal('session_ended');
      cache.set(uid, (cache.get(uid) ?? new Map()).set(sessionId, account));
    }
  }

  /** Forgets one user, or all of them. */
  function forget(uid) {
    generation += 1;
    if (uid) cache.delete(uid);
    else cache.clear();
  }

  /** Those of `accounts` whose session has ended or whose rights have changed. */
  async function outdated(accounts) {
    const rows = await db.service.query(sessions(accounts.map(({ sessionId }) => sessionId)));
    const rightsOf = ({ sessionId, role, orgId }) => `${sessionId} ${role} ${orgId}`;
    const current = new Set(rows.filter(({ active, ended }) => active && !ended).map(rightsOf));
    return new Set(accounts.filter((account) => !current.has(rightsOf(account))));
  }

  return { find, forget, outdated };
}

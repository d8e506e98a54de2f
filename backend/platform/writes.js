import sql from 'sql-template-tag';
import { Refusal } from '#rules';

// Stands in place of a request whose sender has been told that it did not go through.
const ABANDONED = 'abandoned';

const claim = (uid, key, request, at) => sql`
  insert into idempotency_keys (uid, key, request, result, created_at) values (${uid}, ${key}, ${request}, '', ${at})
  on conflict do nothing returning key`;
const storedUnder = (key) => sql`select request, result from idempotency_keys where key = ${key}`;

const LOST_A_RACE = ['40001', '40P01'];
const MOST_ROUNDS = 10;

/** Runs `attempt` again whenever what it read changed before it could write. */
export async function untilUnraced(attempt) {
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!LOST_A_RACE.includes(error.code)) throw error;
    }
  }
  throw new Refusal('unavailable', 'Those meters are changing too fast. Try again.');
}

/** The result stored under a key, provided that it was stored for this `request`. */
export function storedResult(cipher, stored, request) {
  if (stored.request === request) return cipher.open('result', stored.result);
  const cause = stored.request === ABANDONED ? 'has been given up' : 'was used for a different request';
  throw new Refusal('invalid_input', `That Idempotency-Key ${cause}.`);
}

/**
 * Runs a write as one transaction, and once for each Idempotency-Key. `work(tx)` gives `{ result, events }`, and may
 * give `afterwards`: a step outside the database, such as sending mail, that may give the final result.
 */
export async function writeOnce({ db, cipher, live, now }, account, work) {
  const { uid, write } = account;
  const store = (writer, result) =>
    write &&
    writer.query(sql`
      update idempotency_keys set result = ${cipher.seal('result', result)} where uid = ${uid} and key = ${write.key}`);

  const attempt = () =>
    db.as(account).transaction(async (tx) => {
      if (write) {
        const request = cipher.hash('request', JSON.stringify(write.request)).toString('base64');
        // A simultaneous copy waits here for the first to commit.
        const [claimed] = await tx.service.query(claim(uid, write.key, request, now()));
        if (!claimed) return { result: storedResult(cipher, (await tx.query(storedUnder(write.key)))[0], request) };
      }
      const done = await work(tx);
      await store(tx.service, done.result);
      return done;
    });
  const { result, events, afterwards } = await untilUnraced(attempt);
  live.publish(events ?? []);
  if (!afterwards) return result;
  const final = await afterwards();
  if (final) await store(db.service, final);
  return final ?? result;
}

/** Whether the write with this key went through. If it did not, it never will: the answer stays true. */
export async function settleWrite({ db, cipher, now }, account, key) {
  await db.service.query(claim(account.uid, key, ABANDONED, now()));
  const [stored] = await db.as(account).query(storedUnder(key));
  return stored.request === ABANDONED ? { done: false } : { done: true, result: cipher.open('result', stored.result) };
}

import sql from 'sql-template-tag';
import { HOUR, SECOND } from '#rules';
import { PEOPLE_PER_ADDRESS, tooFast } from '#platform/http/rates.js';

// The limits hold for the network that uses them up, so a stranger's requests cost the address's owner nothing.

export const WRONG_GUESSES_PER_CODE = 5;
// So many networks must use up their share of an address's guesses before its owner needs the long code.
const NETWORKS_SHARING_GUESSES = 4;

const inTheHour = (kind, emailHash, networkHash, at) => sql`
  select count(*) filter (where same_address and same_network) as own,
    count(*) filter (where same_address) as address, count(*) filter (where same_network) as network,
    min(at) filter (where same_address and same_network) as own_since,
    min(at) filter (where same_network) as network_since
  from (select kind, at, email_hash = ${emailHash} as same_address, network_hash = ${networkHash} as same_network
        from sign_in_tries) tries
  where kind = ${kind} and (same_address or same_network) and at > ${at}::timestamptz - interval '1 hour'`;

/** The past hour's tries of one `kind`. Requests for one address take turns, so that none slips past a limit. */
async function triesOf({ cipher, now }, tx, kind, { email, network }) {
  const [emailHash, networkHash, at] = [cipher.hash('email', email), cipher.hash('network', network), now()];
  await tx.query(sql`select pg_advisory_xact_lock(${emailHash.readInt32BE()})`);
  const [counts] = await tx.query(inTheHour(kind, emailHash, networkHash, at));
  const add = sql`
    insert into sign_in_tries (kind, email_hash, network_hash, at)
    values (${kind}, ${emailHash}, ${networkHash}, ${at}) returning id`;
  return { ...counts, add: async () => (await tx.query(add))[0].id };
}

/** Runs `send` within the limits on mailed codes. A send that fails is not counted. */
export async function countingCode(platform, asker, send) {
  const { db, config, now } = platform;
  const id = await db.service.transaction(async (tx) => {
    const tries = await triesOf(platform, tx, 'code', asker);
    const fullSince =
      (tries.own >= config.signInsPerHour && tries.own_since) ||
      (tries.network >= config.signInsPerHour * PEOPLE_PER_ADDRESS && tries.network_since);
    if (fullSince) throw tooFast(Math.ceil((Date.parse(fullSince) + HOUR - Date.parse(now())) / SECOND));
    return tries.add();
  });
  try {
    await send();
  } catch (error) {
    await db.service.query(sql`delete from sign_in_tries where id = ${id}`);
    throw error;
  }
}

/** Whether 8 digits may still be guessed for this address from this network, and `add()` to count a wrong guess. */
export async function guessesLeft(platform, tx, guesser) {
  const { own, address, add } = await triesOf(platform, tx, 'guess', guesser);
  const most = platform.config.signInsPerHour * WRONG_GUESSES_PER_CODE;
  return { any: address < most && own < most / NETWORKS_SHARING_GUESSES, add };
}

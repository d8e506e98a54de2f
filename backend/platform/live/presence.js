import sql from 'sql-template-tag';
import { overseersOf, SECOND } from '#rules';

const BEAT_MS = 5 * SECOND;
const DEAD_AFTER = '15 seconds';
const GATHER_MS = 30;

const recordChanges = (processId, changes) => sql`
  with changes as (
    select * from jsonb_to_recordset(${JSON.stringify(changes)}) as c (uid uuid, online boolean, "heardAt" timestamptz)
  ), joined as (
    insert into connected_phones (uid, process_id) select uid, ${processId} from changes where online on conflict do nothing
  ), gone as (
    delete from connected_phones where process_id = ${processId} and uid = any (array(select uid from changes where not online))
  )
  insert into phones as p (uid, org_id, last_contact_at)
  select uid, org_id, "heardAt" from changes join users using (uid) order by uid
  on conflict (uid) do update set last_contact_at = greatest(p.last_contact_at, excluded.last_contact_at)`;

const buryProcesses = (id, silence) => sql`
  with dead as (
    delete from server_processes where id = ${id} or seen_at < now() - ${silence}::interval returning id, seen_at
  ), last_heard as (
    update phones p set last_contact_at = greatest(p.last_contact_at, dead.seen_at)
    from connected_phones c join dead on dead.id = c.process_id where p.uid = c.uid
  )
  select id from dead`;

export const installerUpdated = (uid, orgId) => ({ to: overseersOf(orgId), frame: { type: 'installer.updated', uid } });

/**
 * Keeps in the database which installers are connected to this process. A process that stops beating is buried
 * by another; it may have died between a commit and its event, so everyone is then told to resync.
 */
export async function startPresence({ db, hub, processId, publish, log }) {
  const changed = new Map();
  let working = Promise.resolve();
  let gathering = null;
  const inTurn = (work) =>
    (working = working.then(work).catch((error) => log.warn({ err: error }, 'presence was not saved')));

  async function record() {
    const changes = [...changed.values()].map((change) => ({ ...change, online: hub.socketsOf(change.uid).size > 0 }));
    if (!changes.length) return;
    changed.clear();
    try {
      await db.service.query(recordChanges(processId, changes));
    } catch (error) {
      for (const change of changes) if (!changed.has(change.uid)) changed.set(change.uid, change);
      throw error;
    }
    publish(changes.map(({ uid, orgId }) => installerUpdated(uid, orgId)));
  }

  /** Call when a member has joined or left the hub. */
  function note({ account: { uid, orgId, role }, heardAt }) {
    if (role !== 'installer') return;
    changed.set(uid, { uid, orgId, heardAt: new Date(heardAt) });
    gathering ??= setTimeout(() => {
      gathering = null;
      inTurn(record);
    }, GATHER_MS);
  }

  async function bury(id, silence) {
    if ((await db.service.query(buryProcesses(id, silence))).length) publish([{ gap: true }]);
  }

  async function beat() {
    const alive = await db.service.query(
      sql`update server_processes set seen_at = now() where id = ${processId} returning id`,
    );
    if (!alive.length) {
      await db.service.query(sql`insert into server_processes (id, seen_at) values (${processId}, now())`);
      hub.members.forEach(note);
    }
    await bury(null, DEAD_AFTER);
    await record();
  }

  // The embedded database has one process, so any other on record is dead.
  if (db.embedded) await bury(null, '-1 day');
  await beat();
  const beating = setInterval(() => inTurn(beat), BEAT_MS);

  return {
    note,
    stop() {
      clearInterval(beating);
      clearTimeout(gathering);
      gathering = true;
      inTurn(record);
      return inTurn(() => bury(processId, DEAD_AFTER));
    },
  };
}

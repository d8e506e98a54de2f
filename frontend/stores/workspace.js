import { dayIn, MINUTE } from '@rules';
import { createHttp, send } from '@/services/http';
import { createAlerts } from './alerts';
import { createCache } from './cache';
import { createCommands } from './commands';
import { createConnection } from './connection';
import { openQueue } from './queue';
import { createReporter } from './reporter';
import { resources } from './resources';
import { announceFailure } from './toasts';
import { createWrites } from './writes';

const KEY_LOST =
  'This phone lost the key to its saved data, so any work that it had not sent is gone. Check your jobs, and tell your supervisor.';
const LOSS_UNSEEN = 'loss-unseen';
// Cleared with the read cache.
const LAST_CONTACT = 'cache:last-contact';

/** Everything that belongs to one signed-in user: their API, cache, queue and live connection, wired together. */
export async function openWorkspace({ device, timing, credentials, onRenewed, onRefused }) {
  const vault = await device.openVault(credentials.uid);
  const http = createHttp({
    baseUrl: device.baseUrl,
    credentials,
    onRenewed,
    onRefused,
    onUnreachable: () => connection.doubt(),
  });
  const connection = createConnection({
    device,
    http,
    timing,
    onResync,
    onLost: (moment) => cache.wasCurrentAt(moment),
    lastContactAt: await vault.read(LAST_CONTACT).catch(() => undefined),
    onContact: (moment) => vault.write(LAST_CONTACT, moment).catch(() => {}),
  });
  const writes = createWrites({ http, connection, newId: device.newId, timing });
  const cache = createCache({ http, vault, timing, isLive: connection.isLive, onSaved });
  const onAnswered = ({ serial }) => cache.hear({ type: 'meter.updated', serial });
  const queue = await openQueue({ http, vault, device, timing, onAnswered });
  const alerts = createAlerts({ http, vault, connection, system: device.alerts });
  const me = () => cache.read(resources.me).data;
  let post, today, fieldWork;

  function onResync() {
    cache.outdateAll();
    queue.drain();
    fieldWork?.reporter.checkIn();
    alerts.register();
  }

  function onSaved(key, data) {
    if (key !== resources.jobs.key) return;
    fieldWork?.reporter.jobsStored(data.items);
    if (!data.more) queue.synced(data.askedAt);
  }

  function stopFieldWork() {
    fieldWork?.reporter.stop();
    fieldWork?.stopWatching();
    fieldWork = null;
  }

  /** An installer's jobs are kept in step whichever screen is open, so that they are there when the signal goes. */
  function followRole() {
    const { role, orgId } = me() ?? {};
    if (!role || post === `${role} ${orgId}`) return;
    const changed = Boolean(post);
    post = `${role} ${orgId}`;
    stopFieldWork();
    // What the old role or company could see must not linger.
    if (changed) cache.clear().then(cache.outdateAll);
    if (role === 'installer')
      fieldWork = { reporter: createReporter({ http, queue, timing }), stopWatching: cache.watch(resources.jobs) };
  }

  /** "Today" and "overdue" change at the utility's midnight, with no event to say so. */
  function followDay() {
    const day = me() && dayIn(Date.now(), me().timeZone);
    if (day === today) return;
    if (today) cache.outdateAll();
    today = day;
    queue.expire();
  }

  await Promise.all([resources.me, resources.jobs].map(cache.restore));
  const dayTimer = setInterval(followDay, MINUTE / 2);
  const stops = [
    cache.store.subscribe(followRole),
    cache.watch(resources.me),
    connection.onFrame(cache.hear),
    alerts.stop,
    device.onWake(connection.wake),
  ];
  followRole();
  followDay();
  connection.start();
  // Kept until it is dismissed, since the background task may be the first to find it.
  if (vault.workWasLost) await vault.write(LOSS_UNSEEN, true);
  if (await vault.read(LOSS_UNSEEN)) announceFailure({ message: KEY_LOST, onDismiss: () => vault.remove(LOSS_UNSEEN) });

  function stop() {
    clearInterval(dayTimer);
    stops.forEach((stopOne) => stopOne());
    stopFieldWork();
    for (const part of [connection, queue, cache]) part.stop();
    http.close();
  }

  return {
    uid: credentials.uid,
    cache,
    queue,
    connection,
    writes,
    commands: createCommands({ http, writes, cache }),
    stop,

    /** One round of work for an app that is not in front. It leans on no timer, since those stand still there. */
    async catchUp() {
      await queue.drain();
      await cache.reloadAll();
      await fieldWork?.reporter.reportNow();
      // Originals come last, because the system may end the task at any moment.
      await alerts.showMissed(me()).finally(queue.sendOriginals);
    },
    /** Ends the sign-in. The queue and its photos stay for their owner; the read cache goes. */
    async leave() {
      stop();
      const data = { refreshToken: http.credentials().refreshToken };
      send(device.baseUrl, { method: 'post', url: '/auth/logout', data }).catch(() => {});
      await Promise.all([cache.clear(), device.alerts.clear()]);
    },
  };
}

import { dayIn, MINUTE } from '@rules';
import { createHttp, send } from '@/services/http';
import { createPushChannel } from '@/services/push/channel';
import { createCache } from './cache';
import { createCommands } from './commands';
import { createConnection } from './connection';
import { openQueue } from './queue';
import { createReporter } from './reporter';
import { resources } from './resources';
import { createWrites } from './writes';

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
  const push = createPushChannel({ onFrame: connection.onFrame, obtainToken: device.alerts.obtainToken });
  const me = () => cache.read(resources.me).data;
  let post, today, fieldWork;
  let registering = null;

  function onResync() {
    cache.outdateAll();
    queue.drain();
    fieldWork?.reporter.checkIn();
    registering ??= registerPush();
  }

  async function registerPush() {
    try {
      const pushToken = await push.register();
      if (pushToken) await http.patch('/me', { pushToken });
    } catch {
      registering = null;
    }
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
    const jobs = cache.read(resources.jobs).data?.items;
    queue.expire((serial) => !jobs || jobs.some((job) => job.serial === serial));
  }

  await Promise.all([resources.me, resources.jobs].map(cache.restore));
  const dayTimer = setInterval(followDay, MINUTE / 2);
  const stops = [
    cache.store.subscribe(followRole),
    cache.watch(resources.me),
    connection.onFrame(cache.hear),
    push.onMessage((notification) => device.alerts.show(notification).catch(() => {})),
    device.onWake(connection.wake),
  ];
  followRole();
  followDay();
  connection.start();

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
    /** Ends the sign-in. The queue and its photos stay for their owner; the read cache goes. */
    async leave() {
      stop();
      const data = { refreshToken: http.credentials().refreshToken };
      send(device.baseUrl, { method: 'post', url: '/auth/logout', data }).catch(() => {});
      await Promise.all([cache.clear(), device.alerts.clear()]);
    },
  };
}

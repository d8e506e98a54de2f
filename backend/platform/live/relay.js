import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import sql from 'sql-template-tag';
import { SECOND } from '#rules';

export const LISTENER_NAME = 'meter-tracker listener';
const CHANNEL = 'meter_tracker';
// PostgreSQL refuses a payload of 8,000 bytes.
const PAYLOAD_BYTES = 7500;
const GATHER_MS = 20;
const RETRY_MS = SECOND;
const PROBE_MS = 5 * SECOND;

// Parts are numbered because NOTIFY drops a payload that repeats within a transaction.
function pack(processId, messages) {
  const payloads = [[]];
  let bytes = 0;
  for (const text of messages.map((message) => JSON.stringify(message))) {
    const size = Buffer.byteLength(text) + 1;
    if ((bytes += size) > PAYLOAD_BYTES) {
      payloads.push([]);
      bytes = size;
    }
    payloads.at(-1).push(text);
  }
  return payloads.map((texts, part) => `${processId} ${part} [${texts}]`);
}

/**
 * Sends messages to the other server processes. NOTIFY takes a global lock at commit, so they go after their
 * own transaction, in batches. A batch that fails is replaced by `{ gap: true }`.
 */
export function createSender({ db, processId }) {
  let outbox = [];
  let sending = null;
  let stopped = false;

  async function drain() {
    while (outbox.length) {
      await sleep(GATHER_MS);
      try {
        const payloads = pack(processId, outbox.splice(0));
        await db.service.query(sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`);
      } catch {
        if (stopped) break;
        await sleep(RETRY_MS);
        outbox = [{ gap: true }];
      }
    }
    sending = null;
  }

  return {
    send(messages) {
      for (const message of messages) outbox.push(message);
      if (outbox.length) sending ??= drain();
    },
    stop() {
      stopped = true;
      return sending;
    },
  };
}

/** Hears the other processes. Whenever it may have missed something, it reports `{ gap: true }`. */
export async function startListener({ databaseUrl, processId, log, onMessage }) {
  const reportGap = () => onMessage({ gap: true });
  let client = null;
  let stopped = false;

  async function connect() {
    const next = new pg.Client({
      connectionString: databaseUrl,
      application_name: LISTENER_NAME,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    next.on('error', (error) => replace(next, error));
    next.on('notification', ({ payload }) => {
      if (!payload.startsWith(processId)) JSON.parse(payload.slice(payload.indexOf('['))).forEach(onMessage);
    });
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
      if (!stopped) client = next;
    } finally {
      if (client !== next) next.end();
    }
  }

  async function replace(lost, error) {
    if (client !== lost || stopped) return;
    log.warn({ err: error }, 'the event listener was lost');
    client = null;
    lost.end();
    reportGap();
    while (!client && !stopped) await connect().catch(() => sleep(RETRY_MS));
    if (client) reportGap();
  }

  await connect();
  // The probe finds a silently dead connection. While there is none, clients keep refetching.
  const probing = setInterval(() => {
    const probed = client;
    if (probed) probed.query('select').catch((error) => replace(probed, error));
    else reportGap();
  }, PROBE_MS);

  return {
    stop() {
      stopped = true;
      clearInterval(probing);
      return client?.end();
    },
  };
}

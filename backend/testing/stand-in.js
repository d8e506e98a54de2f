import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { createPgConfig } from '@electric-sql/pglite/node-postgres';
import { readConfig } from '#platform/config.js';
import { openInMemory } from '#platform/database/embedded.js';
import { setupToken } from '../features/setup/setup.js';
import { startServer } from '../server.js';
import { createDatabase } from './cluster.js';
import { createSwitchboard } from './switchboard.js';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

/** Settings for a new, empty database of the kind under test. */
export const freshSettings = async () => ({
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  ...(onPostgres && { DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL) }),
});

async function memoryDatabase() {
  const snapshot = process.env.TEST_SNAPSHOT && new Blob([fs.readFileSync(process.env.TEST_SNAPSHOT)]);
  const engine = await openInMemory(snapshot);
  const standing = { ...engine, discard: engine.close };
  // The data outlives a restart of the server. Its session starts anew, and so must the connection that
  // remembers which statements are prepared.
  standing.close = async () => {
    await engine.pglite.exec('discard all');
    standing.poolConfig = { ...engine.poolConfig, ...createPgConfig(engine.pglite) };
  };
  return standing;
}

/**
 * The real backend on a throw-away database, with a mailbox, a clock that can be moved, and a switchboard.
 * `settings` are environment settings.
 */
export async function startStandIn(settings) {
  const env = {
    PORT: '0',
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '1000000',
    SIGN_INS_PER_HOUR: '1000',
    ...(await freshSettings()),
    ...settings,
  };
  const engine = env.DATABASE_URL ? undefined : await memoryDatabase();
  const switchboard = createSwitchboard();
  const mailbox = [];
  let clockOffset = 0;
  let server;
  const now = () => new Date(Date.now() + clockOffset).toISOString();

  async function start() {
    const mail = { send: async (message) => mailbox.push(message) };
    server = await startServer(readConfig(env), {
      engine,
      now,
      mail: env.SMTP_URL ? undefined : mail,
      extras: [switchboard.feature],
    });
    env.PORT = new URL(server.app.listeningOrigin).port;
  }

  async function stop() {
    const closing = server.close();
    server.app.server.closeAllConnections();
    await closing;
  }

  await start();
  return {
    env,
    url: server.app.listeningOrigin,
    switchboard,
    mailbox,
    now,
    get app() {
      return server.app;
    },
    get platform() {
      return server.platform;
    },
    setupToken: () => setupToken(server.platform),
    codeFor: (email) =>
      /\d{8}/.exec(mailbox.findLast(({ to, subject }) => to === email && /\d{8}/.test(subject)).subject)[0],
    /** Moves the backend's clock. Access tokens keep to the real one. */
    setClock: (moment) => (clockOffset = new Date(moment) - Date.now()),
    sql: async (text, values) => (await server.platform.db.withOwner((owner) => owner.query(text, values))).rows,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop();
      await engine?.discard();
    },
  };
}

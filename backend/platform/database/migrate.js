import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
const quiet = { info() {}, warn() {}, error() {} };

/** Processes that start together wait for one another, so each migration runs once. */
export const migrate = (dbClient) =>
  runner({
    dbClient,
    dir,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: quiet,
  });

import { StartError } from '../config.js';

const NO_PRIVILEGE = '42501';

/** Turns a failure to open the database into words for the operator. The URL's password is never shown. */
export function explainOpenError({ databaseUrl, dataDir }, error) {
  if (error instanceof StartError) return error;
  // Node reports a name with several addresses, none of which answers, without a message.
  const cause = error.message || error.code;
  if (!databaseUrl) return new StartError(`Cannot open the database in ${dataDir} (${cause}). Check DATA_DIR.`);
  const { host, pathname } = new URL(databaseUrl);
  const advice =
    error.code === NO_PRIVILEGE
      ? 'The user in DATABASE_URL must own the database and have CREATEROLE.'
      : 'Check DATABASE_URL, and that PostgreSQL is running.';
  return new StartError(`Cannot open the database at ${host}${pathname} (${cause}). ${advice}`);
}

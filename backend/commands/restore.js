import { readConfig } from '#platform/config.js';
import { restore } from '../features/backup/restore.js';

export default async function restoreFrom(file) {
  const createdAt = await restore(readConfig(process.env), file);
  console.log(`Restored the backup of ${createdAt}. Start the server with the same encryption key.`);
}

import { listInWords } from '#rules';
import { readConfig, StartError } from '#platform/config.js';
import { keySourceOf } from '#platform/keys.js';
import { backUp } from '../features/backup/back-up.js';

export default async function backup(file) {
  const config = readConfig(process.env);
  const missing = await backUp(config, file);
  console.log(`Wrote ${file}.`);
  console.log(
    `Keep the encryption key too (${keySourceOf(config)}), in another place: without it nobody can restore this.`,
  );
  if (missing.length)
    throw new StartError(
      `The backup is whole but for photos that are missing from the photo store: ${listInWords(missing, 5)}.`,
    );
}

import { fileURLToPath } from 'node:url';

/** One backup of made-up data for each release. Every later release must open them all. */
export const FIXTURES = fileURLToPath(new URL('../features/backup/fixtures', import.meta.url));
export const FIXTURE_KEY = Buffer.from('a made-up key, for fixtures only').toString('base64');

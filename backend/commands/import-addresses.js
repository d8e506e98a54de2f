import fs from 'node:fs';
import { readConfig, StartError } from '#platform/config.js';
import { openStore } from '#platform/index.js';
import { importAddresses } from '../features/geocoding/import.js';

const PROGRESS_ROWS = 20_000;

const inWords = (count) => count.toLocaleString('en');

export default async function importAddressFile(file) {
  const store = await openStore(readConfig(process.env));
  try {
    const { size } = fs.statSync(file);
    const stream = fs.createReadStream(file);
    let shown = 0;
    function onProgress({ imported }) {
      if (imported < shown + PROGRESS_ROWS) return;
      shown = imported;
      console.error(`${inWords(imported)} rows${size ? `, ${Math.floor((100 * stream.bytesRead) / size)}%` : ''}`);
    }
    const { imported, skipped } = await importAddresses(store, stream, { onProgress });
    console.log(`Imported ${inWords(imported)} rows. Skipped ${inWords(skipped)} with no street, number or position.`);
  } catch (error) {
    const isAboutFile =
      error instanceof StartError || ['stat', 'open'].includes(error.syscall) || error.code === 'EISDIR';
    throw isAboutFile ? new StartError(`Nothing was imported from ${file}. ${error.message}`) : error;
  } finally {
    await store.db.close();
  }
}

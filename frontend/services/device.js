import { randomUUID } from 'expo-crypto';
import { baseUrl } from './host';
import { previewOf } from './photos';
import { systemAlerts } from './push/alerts';
import { readSecret, removeSecret, writeSecret } from './storage/secrets';
import { openShelves } from './storage/shelves';
import { createVault } from './storage/vault';
import { asUpload } from './upload-part';
import { onWake } from './wake';

/** All that the stores need of the platform. Tests in Node pass their own. */
export const device = {
  baseUrl,
  WebSocket,
  newId: randomUUID,
  secrets: { read: readSecret, write: writeSecret, remove: removeSecret },
  openVault: async (uid) => createVault(await openShelves(uid)),
  asUpload,
  previewOf,
  alerts: systemAlerts,
  onWake,
};

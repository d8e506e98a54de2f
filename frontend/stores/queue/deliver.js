import { ACTION_STATUS, MINUTE } from '@rules';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE;

/** Sends one action, with its id as the idempotency key. Gives the meter as the server now has it. */
export async function deliver({ http, vault, device }, action, ledger) {
  const { id, kind, serial, payload, expectedVersion } = action;
  const headers = { 'idempotency-key': id };

  if (kind !== 'install') {
    // If this is refused, the install behind it is never sent, yet the meter may be on a wall.
    const queuedInstallAt = ledger.actions.find((other) => other.serial === serial && other.kind === 'install')?.payload
      .capturedAt;
    return http.post(
      `/meters/${serial}/transitions`,
      { ...payload, to: ACTION_STATUS[kind], expectedVersion, queuedInstallAt },
      { headers },
    );
  }

  const uploads = (await Promise.all(action.photos.map(vault.readPhoto))).map(device.asUpload);
  const form = new FormData();
  form.append('record', JSON.stringify({ ...payload, meterSerial: serial, expectedVersion }));
  for (const { part } of uploads) form.append('photos', part);
  try {
    return (await http.post('/installations', form, { headers, timeout: UPLOAD_TIMEOUT_MS })).meter;
  } finally {
    for (const { release } of uploads) release();
  }
}

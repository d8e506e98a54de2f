import { ACTION_STATUS, MINUTE } from '@rules';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE;

async function upload({ http, vault, device }, { serial, photos }, record, options) {
  const uploads = (await Promise.all(photos.map(vault.readPhoto))).map(device.asUpload);
  const form = new FormData();
  form.append('record', JSON.stringify({ ...record, meterSerial: serial }));
  for (const { part } of uploads) form.append('photos', part);
  try {
    return (await http.post('/installations', form, { ...options, timeout: UPLOAD_TIMEOUT_MS })).meter;
  } finally {
    for (const { release } of uploads) release();
  }
}

/** Sends one action, with its id as the idempotency key. Gives the meter as the server now has it. */
export async function deliver(parts, action, ledger) {
  const { http } = parts;
  const { id, kind, serial, payload, expectedVersion } = action;
  const options = { headers: { 'idempotency-key': id } };
  const body = { ...payload, expectedVersion };
  if (kind === 'install') return upload(parts, action, body, options);
  if (kind === 'amend') return http.post(`/meters/${serial}/amendments`, body, options);

  // If this is refused, the install behind it is never sent, yet the meter may be on a wall.
  const queuedInstallAt = ledger.actions.find((other) => other.serial === serial && other.kind === 'install')?.payload
    .capturedAt;
  if (kind !== 'undo_start')
    return http.post(`/meters/${serial}/transitions`, { ...body, to: ACTION_STATUS[kind], queuedInstallAt }, options);
  const correction = { ...payload, kind, meters: [{ serial, expectedVersion }], queuedInstallAt };
  return (await http.post('/corrections', correction, options)).items[0];
}

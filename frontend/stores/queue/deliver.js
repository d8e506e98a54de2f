import { ACTION_STATUS, SECOND } from '@rules';
import { sha256Hex } from '@/services/digest';
import { UNTRIED } from './attempts';

// Long enough for a link of 8 kbit/s.
const timeoutFor = (parts) => 15 * SECOND + parts.reduce((bytes, { length }) => bytes + length, 0);

const announce = async ({ original }) => ({ sha256: await sha256Hex(original), bytes: original.length });

/** The record goes with previews and announces its originals. Where no preview can be made, the photos go whole. */
async function sendInstall({ http, photos, device }, action, values, options) {
  const stored = await Promise.all(action.photos.map(photos.read));
  const originals = stored.every(({ preview }) => preview) ? await Promise.all(stored.map(announce)) : undefined;
  const parts = stored.map(({ original, preview }) => (originals ? preview : original));
  const form = new FormData();
  form.append('record', JSON.stringify({ ...values, meterSerial: action.serial, originals }));
  for (const part of parts) form.append('photos', device.asUpload(part));

  const { id, meter, awaitedPhotos } = await http.post('/installations', form, {
    ...options,
    timeout: timeoutFor(parts),
  });
  if (!awaitedPhotos?.length) return { meter };
  const sizes = stored.map(({ original }) => original.length);
  return { meter, upload: { installationId: id, sizes, awaited: awaitedPhotos, ...UNTRIED } };
}

function sendStep({ http }, { kind, serial, payload, expectedVersion }, ledger, options) {
  const body = { ...payload, expectedVersion };
  if (kind === 'amend') return http.post(`/meters/${serial}/amendments`, body, options);

  // If this is refused, the install behind it is never sent, yet the meter may be on a wall.
  const queuedInstallAt = ledger.actions.find((other) => other.serial === serial && other.kind === 'install')?.payload
    .capturedAt;
  if (kind !== 'undo_start')
    return http.post(`/meters/${serial}/transitions`, { ...body, to: ACTION_STATUS[kind], queuedInstallAt }, options);
  const correction = { ...payload, kind, meters: [{ serial, expectedVersion }], queuedInstallAt };
  return http.post('/corrections', correction, options).then(({ items }) => items[0]);
}

/**
 * Sends one action, with its id as the idempotency key. Gives the `meter` as the server now has it, and the `upload`
 * of any originals that it awaits.
 */
export async function deliver(parts, action, ledger) {
  const { id, kind, payload, expectedVersion } = action;
  const options = { headers: { 'idempotency-key': id } };
  if (kind === 'install') return sendInstall(parts, action, { ...payload, expectedVersion }, options);
  return { meter: await sendStep(parts, action, ledger, options) };
}

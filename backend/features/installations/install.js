import { randomUUID } from 'node:crypto';
import { flagsFor, metresBetween, withoutSeparators } from '#rules';
import { byteaText } from '#platform/database/index.js';
import { changeStatus } from '../meters/change-status.js';
import { toInstallation } from './rows.js';

const EARLIER_EVIDENCE = `
  select seal_seen as "sealSeen", photo_seen as "photoSeen",
    not exists (select from installations where serial = $1 and installer_id = actor_uid()) as "firstAttempt"
  from evidence_seen($1, $2, $3)`;

/** Records an installation with its photos, which come from `readPhoto`. */
export function install(platform, account, { record, photos }) {
  const { db, cipher } = platform;
  const {
    meterSerial: serial,
    expectedVersion,
    reading,
    sealNo,
    accountNo,
    lat,
    lng,
    accuracyM,
    mocked,
    capturedAt,
  } = record;
  const command = {
    to: 'installed',
    meters: [{ serial, expectedVersion }],
    location: { lat, lng, accuracyM },
    capturedAt,
    installCapturedAt: capturedAt,
  };

  return changeStatus(platform, account, command, async (planned) => {
    const [meter] = planned.changes;
    const sealHash = cipher.hash('seal', withoutSeparators(sealNo));
    const photoHashes = photos.map(({ received }) => cipher.hash('photo', received));
    const [earlier] = await db.as(account).query(EARLIER_EVIDENCE, [serial, sealHash, photoHashes]);
    const distanceM = Math.round(metresBetween(record, meter.customer));
    const row = {
      id: randomUUID(),
      serial,
      version: meter.version,
      installer_id: account.uid,
      map_org_id: meter.mapOrgId,
      record: cipher.seal('installation', { reading, sealNo, accountNo, lat, lng, accuracyM, mocked, distanceM }),
      flags: flagsFor(record, meter.customer, earlier),
      photo_count: photos.length,
      first_attempt: earlier.firstAttempt,
      captured_at: planned.capturedAt,
      work_day: planned.workDay,
      synced_at: meter.updatedAt,
      review_status: 'pending',
    };
    return {
      result: { ...toInstallation(cipher, row), meter },
      plan: {
        installation: { ...row, record: byteaText(row.record), seal_hash: byteaText(sealHash) },
        photos: photos.map(({ contentType }, index) => ({
          installation_id: row.id,
          position: index + 1,
          content_hash: byteaText(photoHashes[index]),
          content_type: contentType,
        })),
      },
      photoContents: photos.map(({ content }) => cipher.sealBytes('photo', content)),
    };
  });
}

import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { AMENDABLE, changesBetween, flagsFor, metresBetween, Refusal, withoutSeparators } from '#rules';
import { evidenceSeen } from '#routines';
import { changeStatus } from '../meters/change-status.js';
import { contentHash, digestHash, sha256Of } from './photos.js';
import { INSTALLATION_COLUMNS, toInstallation } from './rows.js';

/** A record's part of a step's plan: sealed, and flagged against the `customer` that its installer saw. */
async function planRecord({ db, cipher }, account, { meter, customer, record, photoHashes, photoSeen }) {
  const sealHash = cipher.hash('seal', withoutSeparators(record.sealNo));
  const lookup = evidenceSeen.call({ wanted: meter.serial, seal: sealHash, ...photoHashes });
  const [seen] = await db.as(account).query(sql`select * from ${lookup}`);
  return {
    sealed_record: cipher.seal('installation', record),
    record_seal_hash: sealHash,
    record_flags: flagsFor(record, customer, {
      ...seen,
      photoSeen: photoSeen ?? seen?.photoSeen,
      current: meter.customer,
    }),
  };
}

/** Records an installation with its photos, which come from `readPhoto`. They are previews if it announces `originals`. */
export function install(platform, account, { record: sent, photos }) {
  const { cipher } = platform;
  const {
    meterSerial: serial,
    expectedVersion,
    seenRevision,
    capturedAt,
    confirmedSerial,
    originals,
    ...values
  } = sent;
  const command = {
    step: 'install',
    meters: [{ serial, expectedVersion }],
    location: values,
    seenRevision,
    capturedAt,
    installCapturedAt: capturedAt,
  };
  const photoHashes = {
    contents: photos.map(({ received }) => contentHash(cipher, received)),
    digests: photos.map(({ received }, index) => digestHash(cipher, originals?.[index].sha256 ?? sha256Of(received))),
  };
  let photoIds;

  return changeStatus(platform, account, command, async ({ meters: [meter], job: { customer }, plan }) => {
    const record = { ...values, distanceM: Math.round(metresBetween(values, customer)) };
    const recordPlan = await planRecord(platform, account, { meter, customer, record, photoHashes });
    // Only for a record that has been judged, and once however often it is judged again.
    photoIds ??= await platform.photos.put(photos.map(({ content }) => content));
    const row = {
      id: randomUUID(),
      serial,
      installer_id: account.uid,
      job_id: meter.jobId,
      record: recordPlan.sealed_record,
      flags: recordPlan.record_flags,
      photo_count: photos.length,
      awaited_photos: originals?.map((_, index) => index + 1) ?? [],
      verified_without_originals: false,
      captured_at: plan.captured,
      synced_at: plan.moment,
      review_status: 'pending',
    };
    return {
      result: { ...toInstallation(cipher, row), customer, meter },
      plan: {
        ...recordPlan,
        record_id: row.id,
        photo_ids: photoIds,
        photo_hashes: photoHashes.contents,
        photo_digests: photoHashes.digests,
        photo_types: photos.map(({ contentType }) => contentType),
        original_sizes: originals?.map(({ bytes }) => bytes),
      },
    };
  });
}

const amendableOf = (values) => Object.fromEntries(Object.keys(AMENDABLE).map((field) => [field, values[field]]));

/** Corrects a record that has not been reviewed. The new version keeps anyone from verifying the old values. */
export function amend(platform, account, serial, { expectedVersion, capturedAt, seenRevision, ...input }) {
  const { db, cipher } = platform;
  const command = { step: 'amend', meters: [{ serial, expectedVersion }], capturedAt, seenRevision };

  return changeStatus(platform, account, command, async ({ meters: [meter] }) => {
    const [row] = await db
      .as(account)
      .query(
        sql`select ${INSTALLATION_COLUMNS} from installations i where serial = ${serial} and review_status = 'pending'`,
      );
    if (!row) throw new Refusal('version_changed');
    const before = cipher.open('installation', row.record);
    const record = { original: amendableOf(before), ...before, ...amendableOf(input) };
    const { customer, flags } = toInstallation(cipher, row);
    const recordPlan = await planRecord(platform, account, {
      meter,
      customer,
      record,
      photoSeen: flags.includes('photo_reused'),
    });
    const remark = { changes: changesBetween(before, amendableOf(input)) };
    return { result: meter, plan: { ...recordPlan, sealed_remark: cipher.seal('remark', remark) } };
  });
}

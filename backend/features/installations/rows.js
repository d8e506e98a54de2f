import sql from 'sql-template-tag';
import { customerIn, detailsAt } from '../jobs/rows.js';

/** What `toInstallation` needs of the installation `i`. */
export const INSTALLATION_COLUMNS = sql`i.*, ${detailsAt('i.job_id', 'i.job_revision')} as details`;

export const toInstallation = (cipher, row) => ({
  id: row.id,
  meterSerial: row.serial,
  installerId: row.installer_id,
  jobId: row.job_id,
  customer: customerIn(cipher, row),
  ...cipher.open('installation', row.record),
  photoUrls: Array.from({ length: row.photo_count }, (_, index) => `/installations/${row.id}/photos/${index + 1}`),
  awaitedPhotos: row.awaited_photos,
  verifiedWithoutOriginals: row.verified_without_originals,
  flags: row.flags,
  capturedAt: row.captured_at,
  syncedAt: row.synced_at,
  reviewStatus: row.review_status,
  reviewNote: cipher.open('review', row.review_note),
  reviewedBy: row.reviewed_by ?? null,
  reviewedAt: row.reviewed_at ?? null,
});

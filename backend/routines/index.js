import { applyStep } from './apply-step.js';
import { jobsOnAccount, saveJobs } from './jobs.js';
import { batchOrigin, carrierOf, evidenceSeen, heldSince, lastStepWhileHeld } from './lookups.js';
import { recordNotices } from './notices.js';
import { finishUpload, partsOfUpload, savePart, uploadState } from './photos.js';
import { checkRefusedRecord, noteRefusedRecord } from './refused-records.js';
import { countMeters, tallyWork } from './tallies.js';

export { asEdits } from './jobs.js';
export { asNotices } from './notices.js';
export {
  applyStep,
  batchOrigin,
  carrierOf,
  checkRefusedRecord,
  evidenceSeen,
  finishUpload,
  heldSince,
  lastStepWhileHeld,
  jobsOnAccount,
  noteRefusedRecord,
  partsOfUpload,
  saveJobs,
  savePart,
  uploadState,
};

/** The database's functions, written from the rules. Unlike a migration, they are replaced whenever they change. */
export const ROUTINES_SQL = [
  countMeters,
  tallyWork,
  recordNotices,
  applyStep,
  saveJobs,
  jobsOnAccount,
  heldSince,
  lastStepWhileHeld,
  batchOrigin,
  carrierOf,
  evidenceSeen,
  noteRefusedRecord,
  checkRefusedRecord,
  uploadState,
  partsOfUpload,
  savePart,
  finishUpload,
]
  .map(({ definition }) => definition)
  .join('\n');

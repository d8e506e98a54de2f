import { REASSIGNED_MESSAGE } from '@rules';

// All by the step that overtook the installer. The first release knew only reassignment, and stored no step.

const LOSSES = {
  assign: 'This job has been reassigned. Do not fit the meter.',
  unassign: 'This job has been unassigned. Do not fit the meter.',
  recall: 'The utility has recalled this meter. Do not fit it.',
  withdraw: 'This meter has been withdrawn. Do not fit it.',
  change_meter: 'This job has been given another meter. Do not fit this one.',
  pair: 'This meter is now for another job. Do not fit it here.',
  other: 'This job is no longer yours.',
};

const DROPPED_WORK = {
  assign: REASSIGNED_MESSAGE,
  unassign: 'This job was unassigned; your record was not saved.',
  recall: 'This meter was recalled; your record was not saved.',
  withdraw: 'This meter was withdrawn; your record was not saved.',
  change_meter: 'This job was given another meter; your record was not saved.',
  install: 'This job was already completed on another device; this record was not saved.',
  fail: 'This job was already reported as failed on another device; this record was not saved.',
  other: 'This job changed before your record arrived; your record was not saved.',
};

const DROPPED_CORRECTIONS = {
  verify: 'This record was verified before your correction arrived, so it was not corrected. Tell your supervisor.',
  reject: 'This record was rejected before your correction arrived, so it was not corrected.',
  amend: 'This record was corrected on another device first. Check it, and correct it again if need be.',
  // Nothing else can happen to an installed meter until it has been reviewed.
  other: 'This record was reviewed before your correction arrived, so it was not corrected.',
};

export const lossInWords = ({ overtakenBy = 'assign' }) => LOSSES[overtakenBy] ?? LOSSES.other;

export function dropInWords({ kind, overtakenBy = 'assign' }) {
  const messages = kind === 'amend' ? DROPPED_CORRECTIONS : DROPPED_WORK;
  return messages[overtakenBy] ?? messages.other;
}

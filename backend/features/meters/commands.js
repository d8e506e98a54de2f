import { Refusal, stepTo } from '#rules';
import { planDate } from '../jobs/dates.js';
import { writeRevisions } from '../jobs/edits.js';
import { changeStatus } from './change-status.js';

export function transition(platform, account, serial, { to, expectedVersion, queuedInstallAt, ...input }) {
  if (to === 'installed') throw Refusal.ofField('to', 'A meter becomes installed by sending its installation record.');
  const command = {
    ...input,
    step: stepTo(to),
    meters: [{ serial, expectedVersion }],
    installCapturedAt: queuedInstallAt,
  };
  return changeStatus(platform, account, command, ({ meters }) => ({ result: meters[0] }));
}

const changeAll = (platform, account, command) =>
  changeStatus(platform, account, command, ({ meters }) => ({ result: { items: meters, nextCursor: null } }));

export const allocate = (platform, account, { serials, mapOrgId }) =>
  changeAll(platform, account, { step: 'allocate', mapOrgId, meters: serials.map((serial) => ({ serial })) });

export function assign(platform, account, { installerId, meters, plannedDate }) {
  const command = { step: 'assign', installerId, meters };
  if (plannedDate === undefined) return changeAll(platform, account, command);
  return changeStatus(platform, account, command, ({ meters: assigned, rows, plan: { moment: at } }) => {
    const { edits, meters: items } = planDate(assigned, rows, plannedDate, at);
    return {
      result: { items, nextCursor: null },
      // The news of the assignment is enough.
      alongside: (tx) => writeRevisions(platform, tx, edits, { at, isQuiet: true }),
    };
  });
}

export function correct(
  platform,
  account,
  { kind, meters, replacement, replacementVersion, queuedInstallAt, ...input },
) {
  const others = kind === 'change_meter' ? [{ serial: replacement, expectedVersion: replacementVersion }] : [];
  return changeAll(platform, account, {
    ...input,
    step: kind,
    meters: [...meters, ...others],
    installCapturedAt: queuedInstallAt,
  });
}

import { Refusal, stepTo } from '#rules';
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

export const assign = (platform, account, { installerId, meters }) =>
  changeAll(platform, account, { step: 'assign', installerId, meters });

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

import { Refusal } from '#rules';
import { changeStatus } from './change-status.js';

export function transition(platform, account, serial, { expectedVersion, queuedInstallAt, ...input }) {
  if (input.to === 'installed')
    throw Refusal.ofField('to', 'A meter becomes installed by sending its installation record.');
  const command = { ...input, meters: [{ serial, expectedVersion }], installCapturedAt: queuedInstallAt };
  return changeStatus(platform, account, command, ({ changes }) => ({ result: changes[0] }));
}

const changeAll = (platform, account, command) =>
  changeStatus(platform, account, command, ({ changes }) => ({ result: { items: changes } }));

export const allocate = (platform, account, { serials, mapOrgId }) =>
  changeAll(platform, account, { to: 'allocated', mapOrgId, meters: serials.map((serial) => ({ serial })) });

export const assign = (platform, account, { installerId, meters }) =>
  changeAll(platform, account, { to: 'assigned', installerId, meters });

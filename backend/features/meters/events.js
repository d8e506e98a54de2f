import { audience, watchersOf } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';

export function meterUpdated(meter) {
  const { serial, status, version, installerId } = meter;
  return { to: watchersOf(meter), frame: { type: 'meter.updated', serial, status, version, installerId } };
}

/** The live events for committed changes, each a meter with its `previousInstallerId`. */
export function eventsFor(changes) {
  const handedOver = changes.filter(
    ({ installerId, previousInstallerId }) => previousInstallerId && previousInstallerId !== installerId,
  );
  const formerHolders = new Map(handedOver.map((change) => [change.previousInstallerId, change.mapOrgId]));
  return [
    ...changes.map(meterUpdated),
    ...handedOver.map(({ serial, previousInstallerId }) => ({
      to: [audience.user(previousInstallerId)],
      frame: { type: 'meter.removed', serial },
    })),
    ...[...formerHolders].map(([uid, orgId]) => installerUpdated(uid, orgId)),
  ];
}

import { useState } from 'react';
import { LIMITS, mayMove, STATUS_LABELS, STATUSES } from '@rules';
import { correctionsFor } from '@/components/corrections/effects';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { resources } from '@/stores/resources';

/**
 * Meters chosen for the move to `goal`, or for a correction. They are watched: `lost` are those that have moved on,
 * each with the reason, `kept` the others at their current version, and `ready` those of them that can make the move
 * from one of `statuses`.
 */
export function useSelection(goal, statuses = STATUSES) {
  const me = useMe();
  const [chosen, setChosen] = useState([]);
  const serials = chosen.map(({ serial }) => serial);
  const resource = chosen.length ? resources.chosenMeters(serials) : null;
  const live = useLive(resource, { hold: true });
  const current = new Map(live.data?.items.map((meter) => [meter.serial, meter]));
  const canMove = (meter) => statuses.includes(meter.status) && mayMove(me, meter, goal);
  const accepts = (meter) => canMove(meter) || correctionsFor(me, [meter]).length > 0;

  const judged = chosen.map((picked) => {
    const latest = current.get(picked.serial);
    const meter = latest?.revision >= picked.revision ? { ...picked, ...latest } : picked;
    if (!latest && live.data && live.key === resource.key) return { meter, reason: 'has left your company' };
    if (!accepts(meter) || canMove(meter) !== canMove(picked))
      return { meter, reason: `is now ${meter.withdrawn ? 'withdrawn' : STATUS_LABELS[meter.status].toLowerCase()}` };
    return {
      meter,
      reason: meter.installerId !== picked.installerId && `has gone to ${meter.installerName ?? 'Stock'}`,
    };
  });
  const kept = judged.filter(({ reason }) => !reason).map(({ meter }) => meter);

  const add = (meters) =>
    setChosen((before) => {
      const known = new Set(before.map(({ serial }) => serial));
      return [...before, ...meters.filter((meter) => accepts(meter) && !known.has(meter.serial))].slice(
        0,
        LIMITS.metersPerRequest,
      );
    });

  const remove = (meters) => setChosen(chosen.filter(({ serial }) => !meters.some((meter) => meter.serial === serial)));

  return {
    size: chosen.length,
    kept,
    ready: kept.filter(canMove),
    lost: judged.filter(({ reason }) => reason),
    accepts,
    /** Whether "All" takes meters of this status: those that can make the move, unless others were chosen. */
    isAlike: (status) =>
      chosen.every(canMove) ? canMove({ status, mapOrgId: me.orgId }) : chosen.some((meter) => meter.status === status),
    add,
    remove,
    has: (serial) => serials.includes(serial),
    toggle: (meter) => (serials.includes(meter.serial) ? remove([meter]) : add([meter])),
    clear: () => setChosen([]),
  };
}

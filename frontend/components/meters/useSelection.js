import { useState } from 'react';
import { LIMITS, mayMove, STATUS_LABELS } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { resources } from '@/stores/resources';

/**
 * Meters chosen for the move to `goal`. They are watched, so that `ready` are those that can still make it, at
 * their current version, and `lost` those that no longer can, each with the reason.
 */
export function useSelection(goal) {
  const me = useMe();
  const [chosen, setChosen] = useState([]);
  const serials = chosen.map(({ serial }) => serial);
  const live = useLive(chosen.length ? resources.chosenMeters(serials) : null, { hold: true });
  const current = new Map(live.data?.items.map((meter) => [meter.serial, meter]));
  const accepts = (meter) => mayMove(me, meter, goal);

  const judged = chosen.map((picked) => {
    const latest = current.get(picked.serial);
    const meter = latest?.revision >= picked.revision ? latest : picked;
    if (!accepts(meter)) return { meter, reason: `is now ${STATUS_LABELS[meter.status].toLowerCase()}` };
    return { meter, reason: meter.installerId !== picked.installerId && `has gone to ${meter.installerName}` };
  });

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
    ready: judged.filter(({ reason }) => !reason).map(({ meter }) => meter),
    lost: judged.filter(({ reason }) => reason),
    accepts,
    add,
    remove,
    has: (serial) => serials.includes(serial),
    toggle: (meter) => (serials.includes(meter.serial) ? remove([meter]) : add([meter])),
    clear: () => setChosen([]),
  };
}

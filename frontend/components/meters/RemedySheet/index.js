import { useState } from 'react';
import { meterFaultOf, REMEDY_LABELS } from '@rules';
import ChangeMeter from '@/components/corrections/ChangeMeter';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { AssignSheet } from '@/components/installers/AssignSheet';
import { Awaiting, Blank, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';

/** Takes the remedy for the failure or rejection at a meter's `version`, unless somebody has dealt with it. */
export default function RemedySheet({ serial, version, kind, reason, onClose }) {
  const { today } = useClock();
  const live = useLive(resources.chosenMeters([serial]));
  const unmended = live.data?.items.filter((meter) => meter.version === version) ?? [];
  // Once open, a sheet stays, to say what became of a job that a colleague mended first.
  const [opened, setOpened] = useState(null);
  if (!opened && unmended.length) setOpened(unmended[0]);

  if (opened && kind === 'change_meter')
    return <ChangeMeter meter={unmended[0] ?? opened} fault={meterFaultOf(reason)} onClose={onClose} />;
  if (opened) return <AssignSheet meters={unmended} suggestedDay={today} onClose={onClose} />;
  return (
    <Sheet title={REMEDY_LABELS[kind]} onClose={onClose}>
      {live.data ? (
        <Blank icon="checkmark-done" title="Already dealt with" text={`Open ${serial} to see what was done.`} />
      ) : (
        <Awaiting live={live} />
      )}
    </Sheet>
  );
}

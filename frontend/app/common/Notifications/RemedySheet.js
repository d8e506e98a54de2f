import { useState } from 'react';
import { meterFaultOf } from '@rules';
import ChangeMeter from '@/components/corrections/ChangeMeter';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { AssignSheet } from '@/components/installers/AssignSheet';
import { Awaiting, Blank, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';

/** Takes a notification's remedy on the meter as it now is, unless somebody has dealt with it. */
export default function RemedySheet({ notification: { meterSerial, remedy }, onClose }) {
  const { today } = useClock();
  const live = useLive(resources.chosenMeters([meterSerial]));
  const meter = live.data?.items[0];
  // Once open, a sheet tells of later changes itself.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && meter?.version === remedy.version) setOpen(true);

  if (isOpen && meter && remedy.kind === 'change_meter')
    return <ChangeMeter meter={meter} fault={meterFaultOf(remedy.reason)} onClose={onClose} />;
  if (isOpen && meter) return <AssignSheet meters={[meter]} suggestedDay={today} onClose={onClose} />;
  return (
    <Sheet title={remedy.label} onClose={onClose}>
      {live.data ? (
        <Blank icon="checkmark-done" title="Already dealt with" text={`Open ${meterSerial} to see what was done.`} />
      ) : (
        <Awaiting live={live} />
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { STEP_WORDS } from '@rules';
import { useMe } from '@/components/hooks/useWorkspace';
import { AppText, LinkRow, Sheet } from '@/components/ui';
import ChangeMeter from '../ChangeMeter';
import CorrectionSheet from '../CorrectionSheet';
import { correctionsFor, EFFECTS, mayCorrectAs } from '../effects';

/** Offers the corrections that fit some live `meters`, or goes straight to the `first` kind. */
export default function CorrectionMenu({ meters, first, fault, hasUnsaved, onDone, onClose }) {
  const me = useMe();
  const [kind, setKind] = useState(first);
  if (kind === 'change_meter' && meters.length === 1)
    return <ChangeMeter meter={meters[0]} fault={fault} hasUnsaved={hasUnsaved} onDone={onDone} onClose={onClose} />;
  if (kind && kind !== 'change_meter')
    return <CorrectionSheet kind={kind} meters={meters} onDone={onDone} onClose={onClose} />;

  const kinds = correctionsFor(me, meters);
  return (
    <Sheet title="Correct a mistake" onClose={onClose}>
      {!kinds.length && <AppText>Something has changed meanwhile, and no correction fits now.</AppText>}
      {kinds.map((one) => {
        const fitting = meters.filter((meter) => mayCorrectAs(me, meter, one)).length;
        const share = fitting < meters.length ? ` (${fitting} of ${meters.length})` : '';
        return (
          <LinkRow
            key={one}
            {...EFFECTS[one]}
            tone="info"
            title={STEP_WORDS[one].action + share}
            onPress={() => setKind(one)}
          />
        );
      })}
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { meterFaultOf } from '@rules';
import { useMe } from '@/components/hooks/useWorkspace';
import { Button } from '@/components/ui';
import CorrectionMenu from './CorrectionMenu';
import { correctionsFor } from './effects';

/** Corrections on a meter's page: the `button` that offers them, `begin(kind)`, and their `sheet`. */
export function useCorrections(meter, hasUnsaved) {
  const me = useMe();
  const navigation = useNavigation();
  const [begun, setBegun] = useState(null);
  if (!meter) return {};

  const begin = (kind) => setBegun({ kind });
  const fault = meter.status === 'failed' ? meterFaultOf(meter.history.at(-1).reason) : null;
  // The page follows the job to its new meter.
  const onDone = (serial) => serial && navigation.setParams({ serial });
  return {
    fault,
    begin,
    button: correctionsFor(me, [meter]).length > 0 && (
      <Button small harmless kind="plain" icon="build-outline" label="Correct a mistake" onPress={() => begin()} />
    ),
    sheet: begun && (
      <CorrectionMenu
        meters={[meter]}
        first={begun.kind}
        fault={fault}
        hasUnsaved={hasUnsaved}
        onDone={onDone}
        onClose={() => setBegun(null)}
      />
    ),
  };
}

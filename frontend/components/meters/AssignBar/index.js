import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hasCustomerDetails, listInWords } from '@rules';
import { AssignSheet, assignVerb } from '@/components/installers/AssignSheet';
import { Button, Notice } from '@/components/ui';
import DateSheet from '../DateSheet';
import SelectionBar from '../SelectionBar';

export default function AssignBar({ selection, loadAll }) {
  const navigation = useNavigation();
  const [picking, setPicking] = useState(false);
  const [dating, setDating] = useState(false);
  const { ready } = selection;
  const withJobs = ready.filter(({ customer }) => customer);
  const incomplete = ready.filter((meter) => !hasCustomerDetails(meter));
  const label = assignVerb(ready);
  return (
    <SelectionBar
      selection={selection}
      loadAll={loadAll}
      verb="assigned"
      action={{ label, disabled: incomplete.length > 0, onPress: () => setPicking(true) }}
      secondAction={{ label: 'Set date', disabled: !withJobs.length, onPress: () => setDating(true) }}
    >
      {incomplete.length > 0 && (
        <Notice
          tone="warning"
          title="Customer details are needed before assigning"
          text={listInWords(
            incomplete.map(({ serial }) => serial),
            2,
          )}
        >
          <Button
            small
            harmless
            kind="plain"
            label="Add details"
            onPress={() => navigation.navigate('Meter', { serial: incomplete[0].serial })}
          />
          {incomplete.length < ready.length && (
            <Button small harmless kind="plain" label="Leave them out" onPress={() => selection.remove(incomplete)} />
          )}
        </Notice>
      )}
      {picking && <AssignSheet meters={ready} onAssigned={selection.clear} onClose={() => setPicking(false)} />}
      {dating && <DateSheet meters={withJobs} onDone={selection.clear} onClose={() => setDating(false)} />}
    </SelectionBar>
  );
}

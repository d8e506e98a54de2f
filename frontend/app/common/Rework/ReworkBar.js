import { useState } from 'react';
import { listInWords, REMEDY_LABELS, remedyFor } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AssignSheet } from '@/components/installers/AssignSheet';
import SelectionBar from '@/components/meters/SelectionBar';
import { Button, Notice } from '@/components/ui';

const needsMore = ({ status, setback }) => remedyFor({ ...setback, status }).kind !== 'assign_again';

/** Assigns many again at once, and points out those that would only fail again. */
export default function ReworkBar({ selection, filter }) {
  const { commands } = useWorkspace();
  const { today } = useClock();
  const [picking, setPicking] = useState(false);
  const unmended = selection.ready.filter(needsMore);
  return (
    <SelectionBar
      selection={selection}
      loadAll={() => commands.firstRework(filter)}
      verb="assigned again"
      action={{ label: REMEDY_LABELS.assign_again, small: true, onPress: () => setPicking(true) }}
    >
      {unmended.length > 0 && (
        <Notice
          tone="warning"
          title="Another meter or a corrected address is needed first"
          text={listInWords(
            unmended.map(({ serial }) => serial),
            2,
          )}
        >
          <Button small harmless kind="plain" label="Leave them out" onPress={() => selection.remove(unmended)} />
        </Notice>
      )}
      {picking && (
        <AssignSheet
          meters={selection.ready}
          suggestedDay={today}
          onAssigned={selection.clear}
          onClose={() => setPicking(false)}
        />
      )}
    </SelectionBar>
  );
}

import { useState } from 'react';
import { LIMITS, plural } from '@rules';
import CorrectionMenu from '@/components/corrections/CorrectionMenu';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Button, IconButton, Notice, Problem, Row } from '@/components/ui';

const SHOWN = 3;

/** The footer under a list with meters selected. `children` are notices; `action` is the button's props. */
export default function SelectionBar({ selection, filter, verb, action, children }) {
  const { commands } = useWorkspace();
  const task = useTask();
  const [correcting, setCorrecting] = useState(false);
  const { size, lost, kept } = selection;
  const reasons = lost.slice(0, SHOWN).map(({ meter, reason }) => `${meter.serial} ${reason}.`);
  const selectAll = () => task.run(async () => selection.add(await commands.firstMeters(filter)));
  return (
    <>
      {lost.length > 0 && (
        <Notice
          tone="warning"
          title={`${plural(lost.length, 'meter')} can no longer be ${verb}`}
          text={[...reasons, lost.length > SHOWN ? '…' : ''].join(' ').trim()}
        />
      )}
      {size >= LIMITS.metersPerRequest && (
        <Notice
          text={`A selection holds at most ${LIMITS.metersPerRequest} meters. Do these first, then select the rest.`}
        />
      )}
      {children}
      <Problem error={task.error} />
      <Row wrap gap="xs">
        <IconButton label="Clear selection" icon="close" onPress={selection.clear} />
        <AppText kind="smallStrong">{size} selected</AppText>
        {size < LIMITS.metersPerRequest && (
          <Button
            small
            harmless
            kind="quiet"
            label="All"
            aria-label="Select all"
            busy={task.busy}
            onPress={selectAll}
          />
        )}
        <IconButton
          label="Correct a mistake"
          icon="build-outline"
          disabled={!kept.length}
          onPress={() => setCorrecting(true)}
        />
        <Button grow harmless {...action} disabled={action.disabled || !selection.ready.length} />
      </Row>
      {correcting && <CorrectionMenu meters={kept} onDone={selection.clear} onClose={() => setCorrecting(false)} />}
    </>
  );
}

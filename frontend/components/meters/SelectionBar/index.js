import { useState } from 'react';
import { LIMITS, plural } from '@rules';
import CorrectionMenu from '@/components/corrections/CorrectionMenu';
import { useTask } from '@/components/hooks/useTask';
import { AppText, Button, IconButton, Notice, Problem, Row } from '@/components/ui';
import styles from './styles';

const SHOWN = 3;

/**
 * The footer under a list with meters selected. `loadAll` gives the meters for "All", `children` are notices, and
 * `action` and `secondAction` are buttons' props.
 */
export default function SelectionBar({ selection, loadAll, verb, action, secondAction, children }) {
  const task = useTask();
  const [correcting, setCorrecting] = useState(false);
  const { size, lost, kept } = selection;
  const reasons = lost.slice(0, SHOWN).map(({ meter, reason }) => `${meter.serial} ${reason}.`);
  const selectAll = () => task.run(async () => selection.add(await loadAll()));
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
        <Row style={styles.actions}>
          {secondAction && <Button grow harmless kind="plain" {...secondAction} />}
          <Button grow harmless {...action} disabled={action.disabled || !selection.ready.length} />
        </Row>
      </Row>
      {correcting && <CorrectionMenu meters={kept} onDone={selection.clear} onClose={() => setCorrecting(false)} />}
    </>
  );
}

import { useState } from 'react';
import { assignLabel, firstDayOf, isOff, plural, Refusal } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AssignSheet } from '@/components/installers/AssignSheet';
import { openJobsOf } from '@/components/installers/presence';
import { AssignmentDay, UNFINISHED_DAY } from '@/components/meters/DayChoice';
import { Button, Column, Problem, Row, SelectField } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';

function FirstAssignment({ meter }) {
  const { commands } = useWorkspace();
  const roster = useLive(resources.roster(meter.mapOrgId));
  const form = useForm({ installerId: null, day: undefined });
  const { installerId, day } = form.values;
  const { today } = useClock();
  const isAway = (installer) => isOff(installer, day || firstDayOf([meter], today));
  const options = (roster.data?.items ?? [])
    .filter((installer) => installer.status === 'active' && (!isAway(installer) || installer.uid === installerId))
    .map((installer) => ({
      value: installer.uid,
      label: `${installer.displayName} (${isAway(installer) ? 'off that day' : plural(openJobsOf(installer), 'open job')})`,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));

  async function assign() {
    if (!installerId) throw Refusal.ofField('installerId', 'Choose an installer.');
    await commands.assign([meter], installerId, day);
    announce(`${meter.serial} is assigned to ${roster.data.items.find(({ uid }) => uid === installerId).displayName}.`);
  }

  return (
    <>
      <Problem error={form.problem} />
      <AssignmentDay meters={[meter]} {...form.field('day')} />
      <Row top>
        <Column grow>
          <SelectField
            name="Installer"
            icon="person-outline"
            placeholder="Choose an installer"
            options={options}
            {...form.field('installerId')}
          />
        </Column>
        <Button label="Assign" disabled={day === UNFINISHED_DAY} busy={form.busy} onPress={() => form.submit(assign)} />
      </Row>
    </>
  );
}

/** Assigns one meter, or moves it to another installer. */
export default function Handover({ meter, isSecondChoice }) {
  // The picker closes if a colleague moves the meter first, and the screen says who did.
  const [movingFrom, setMovingFrom] = useState(null);
  if (meter.status === 'allocated') return <FirstAssignment meter={meter} />;
  return (
    <>
      <Button
        small={isSecondChoice}
        kind={isSecondChoice ? 'plain' : 'main'}
        icon="swap-horizontal"
        label={assignLabel(meter)}
        onPress={() => setMovingFrom(meter.installerId)}
      />
      {movingFrom === meter.installerId && <AssignSheet meters={[meter]} onClose={() => setMovingFrom(null)} />}
    </>
  );
}

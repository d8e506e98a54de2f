import { useState } from 'react';
import { assignLabel, plural, Refusal } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AssignSheet } from '@/components/installers/AssignSheet';
import { openJobsOf } from '@/components/installers/presence';
import { Button, Column, Problem, Row, SelectField } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';

function FirstAssignment({ meter }) {
  const { commands } = useWorkspace();
  const roster = useLive(resources.roster(meter.mapOrgId));
  const form = useForm({ installerId: null });
  const options = (roster.data?.items ?? [])
    .filter(({ status }) => status === 'active')
    .map((installer) => ({
      value: installer.uid,
      label: `${installer.displayName} (${plural(openJobsOf(installer), 'open job')})`,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));

  async function assign() {
    if (!form.values.installerId) throw Refusal.ofField('installerId', 'Choose an installer.');
    const { installerId } = form.values;
    await commands.assign([meter], installerId);
    announce(`${meter.serial} is assigned to ${roster.data.items.find(({ uid }) => uid === installerId).displayName}.`);
  }

  return (
    <>
      <Problem error={form.problem} />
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
        <Button label="Assign" busy={form.busy} onPress={() => form.submit(assign)} />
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

import { useState } from 'react';
import { meterFaultOf, REWORK_STATUSES } from '@rules';
import ChangeMeter from '@/components/corrections/ChangeMeter';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { AssignSheet } from '@/components/installers/AssignSheet';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import { useSelection } from '@/components/meters/useSelection';
import { Blank } from '@/components/ui';
import { resources } from '@/stores/resources';
import ReworkBar from './ReworkBar';
import ReworkRow from './ReworkRow';

/** It outlives its row, so that it can say what became of a job that a colleague mended first. */
function RemedySheet({ kind, picked, onClose }) {
  const { today } = useClock();
  const meter = useLive(resources.chosenMeters([picked.serial])).data?.items[0] ?? picked;
  if (kind === 'change_meter')
    return <ChangeMeter meter={picked} fault={meterFaultOf(picked.setback.reason)} onClose={onClose} />;
  return <AssignSheet meters={meter.version > picked.version ? [] : [picked]} suggestedDay={today} onClose={onClose} />;
}

/** A company's failures and rejections, each with its remedy. Staff only read it. */
export default function Rework({ navigation, route: { params } }) {
  const me = useMe();
  const isSupervisor = me.role === 'map_user';
  const filter = { mapOrgId: isSupervisor ? me.orgId : params?.orgId };
  const live = useLive(resources.rework(filter));
  const companies = useLive(isSupervisor ? null : resources.organisations).data?.items;
  const selection = useSelection('assigned', REWORK_STATUSES);
  const [mending, setMending] = useState(null);

  const remedy = (picked) => (kind) =>
    kind === 'correct_address' ? navigation.navigate('Meter', { serial: picked.serial }) : setMending({ kind, picked });

  return (
    <Screen
      title="Rework"
      subtitle={companies?.find(({ id }) => id === filter.mapOrgId)?.name ?? me.orgName}
      footer={selection.size > 0 && <ReworkBar selection={selection} filter={filter} />}
    >
      <LiveList
        live={live}
        keyOf={({ serial }) => serial}
        stampOf={({ revision }) => revision}
        empty={
          <Blank icon="checkmark-done" title="No rework" text="Failed visits and rejected installs appear here." />
        }
        renderRow={(meter) => (
          <ReworkRow
            meter={meter}
            checked={selection.has(meter.serial)}
            onToggle={() => selection.toggle(meter)}
            onRemedy={isSupervisor ? remedy(meter) : undefined}
          />
        )}
      />
      {mending && <RemedySheet {...mending} onClose={() => setMending(null)} />}
    </Screen>
  );
}

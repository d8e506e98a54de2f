import { useState } from 'react';
import { REWORK_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import RemedySheet from '@/components/meters/RemedySheet';
import { useSelection } from '@/components/meters/useSelection';
import { Blank } from '@/components/ui';
import { resources } from '@/stores/resources';
import ReworkBar from './ReworkBar';
import ReworkRow from './ReworkRow';

/** A company's failures and rejections, or one installer's, each with its remedy. Staff only read it. */
export default function Rework({ navigation, route: { params } }) {
  const me = useMe();
  const isSupervisor = me.role === 'map_user';
  const filter = { mapOrgId: isSupervisor ? me.orgId : params?.orgId, installerId: params?.installerId };
  const live = useLive(resources.rework(filter));
  const companies = useLive(isSupervisor ? null : resources.organisations).data?.items;
  const team = useLive(filter.installerId ? resources.roster(filter.mapOrgId) : null).data?.items;
  const whose = filter.installerId
    ? (team?.find(({ uid }) => uid === filter.installerId)?.displayName ?? 'One installer')
    : (companies?.find(({ id }) => id === filter.mapOrgId)?.name ?? me.orgName);
  const selection = useSelection('assigned', REWORK_STATUSES);
  const [mending, setMending] = useState(null);

  const remedy =
    ({ serial, version, setback }) =>
    (kind) =>
      kind === 'correct_address'
        ? navigation.navigate('Meter', { serial })
        : setMending({ serial, version, kind, reason: setback?.reason });

  return (
    <Screen
      title="Rework"
      subtitle={whose}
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

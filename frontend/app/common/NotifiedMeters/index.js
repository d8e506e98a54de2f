import { plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import JobRow from '@/components/jobs/JobRow';
import { useJobs } from '@/components/jobs/useJobs';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import AllocateBar from '@/components/meters/AllocateBar';
import AssignBar from '@/components/meters/AssignBar';
import { MeterRow, TableHeading } from '@/components/meters/MeterRow';
import { useSelection } from '@/components/meters/useSelection';
import { AppText, Awaiting, Card, Pill, Row } from '@/components/ui';
import { resources } from '@/stores/resources';

function Gone({ serial }) {
  const label = useMe().role === 'installer' ? 'No longer yours' : 'Left your company';
  return (
    <Card testID={`gone-${serial}`}>
      <Row spread wrap>
        <AppText kind="strong">{serial}</AppText>
        <Pill tone="neutral" label={label} />
      </Row>
    </Card>
  );
}

function Meters({ notification: { serials, count, text, at }, renderMeter, heading, ...screen }) {
  const live = useLive(resources.chosenMeters(serials));
  const visible = new Map(live.data?.items.map((meter) => [meter.serial, meter]));
  return (
    <Screen title={plural(count, 'meter')} subtitle={useClock().when(at)} {...screen}>
      <LiveList
        live={live}
        rows={live.data && serials.map((serial) => visible.get(serial) ?? { serial, revision: 'gone' })}
        keyOf={({ serial }) => serial}
        stampOf={({ revision }) => revision}
        header={
          <>
            <AppText tone="quiet">{text}</AppText>
            {heading}
          </>
        }
        renderRow={(meter) => (meter.status ? renderMeter(meter) : <Gone serial={meter.serial} />)}
      />
    </Screen>
  );
}

function InTheField({ notification }) {
  const onPhone = new Map(useJobs().jobs?.map((job) => [job.serial, job]));
  return <Meters notification={notification} renderMeter={(job) => <JobRow job={onPhone.get(job.serial) ?? job} />} />;
}

function InTheOffice({ notification }) {
  const isStaff = useMe().role === 'staff';
  const selection = useSelection(isStaff ? 'allocated' : 'assigned');
  const SelectionActions = isStaff ? AllocateBar : AssignBar;
  const meters = useLive(resources.chosenMeters(notification.serials)).data?.items ?? [];
  const loadAll = () => meters.filter(({ status }) => selection.isAlike(status));

  function renderMeter(meter) {
    const checked = selection.has(meter.serial);
    const onToggle = checked || selection.accepts(meter) ? () => selection.toggle(meter) : undefined;
    return <MeterRow meter={meter} checked={checked} onToggle={onToggle} />;
  }

  return (
    <Meters
      wide
      notification={notification}
      renderMeter={renderMeter}
      heading={useIsDesk() && <TableHeading />}
      footer={selection.size > 0 && <SelectionActions selection={selection} loadAll={loadAll} />}
    />
  );
}

/** Exactly the meters of a notification about several, as they are now. */
export default function NotifiedMeters({ route: { params } }) {
  const live = useLive(resources.notification(params.id));
  const List = useMe().role === 'installer' ? InTheField : InTheOffice;
  if (live.data) return <List notification={live.data} />;
  return (
    <Screen title="Meters" subtitle="Notification">
      <Awaiting live={live} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { plural } from '@rules';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useMe } from '@/components/hooks/useWorkspace';
import { AssignAllSheet } from '@/components/installers/AssignSheet';
import HandoverSheet from '@/components/installers/HandoverSheet';
import { LivePage } from '@/components/live/LivePage';
import { Button, Column, Panes } from '@/components/ui';
import { resources } from '@/stores/resources';
import { RecentActivity } from '../Activity';
import Day from '../Day';
import EvidenceFlags from '../EvidenceFlags';
import HeldStrip from '../HeldStrip';
import NeedsAction from '../NeedsAction';
import TrackRecord, { ExportButton } from '../TrackRecord';
import { useDay } from '../useDay';
import { usePeriod } from '../usePeriod';
import Where from '../Where';
import Who from '../Who';

// From this width, the day has a column of its own.
const TWO_COLUMNS = 740;

function Review({ installer: { uid, counts, nextPendingSerial } }) {
  const navigation = useNavigation();
  if (!nextPendingSerial) return null;
  return (
    <Button
      harmless
      icon="shield-checkmark-outline"
      label={`Review ${plural(counts.installed, 'pending record')}`}
      onPress={() => navigation.push('Meter', { serial: nextPendingSerial, reviewing: uid })}
    />
  );
}

function Parts({ installer, day, period, twoColumns, assignAll, handOver, showMeters }) {
  const work = day.of(installer);
  // The map and the history cost most to draw, so a change reaches them after the day and the counts have shown it.
  const later = useDeferredValue(installer);
  const stops = useDeferredValue(work?.stops);
  const standing = (
    <>
      <HeldStrip counts={installer.counts} showMeters={showMeters}>
        {!assignAll && <Review installer={installer} />}
      </HeldStrip>
      <TrackRecord days={later.days} record={later.record} companyRecord={later.companyRecord} period={period}>
        <ExportButton installer={later} />
      </TrackRecord>
      <EvidenceFlags installer={later} />
    </>
  );
  return (
    <Panes beside={twoColumns}>
      <>
        <Who installer={installer} handOver={handOver} />
        <NeedsAction installer={installer} assignAll={assignAll} showMeters={showMeters} handOver={handOver} />
        {twoColumns && standing}
      </>
      <>
        <Day installer={installer} day={day} work={work} />
        <Where installer={later} stops={stops} />
        {!twoColumns && standing}
        <RecentActivity installer={later} />
      </>
    </Panes>
  );
}

/** One installer, most urgent first. Everything on it is live. */
export default function InstallerProfile({ uid, orgId }) {
  const navigation = useNavigation();
  const mayAssign = useMe().role === 'map_user';
  const [moving, setMoving] = useState(null);
  const [handingOver, setHandingOver] = useState(null);
  const [twoColumns, setTwoColumns] = useState(useIsDesk());
  const { live, period } = usePeriod((days) => resources.installer(uid, days, orgId));
  const day = useDay(uid, orgId);
  const assignAll = mayAssign ? (filter) => setMoving({ ...filter, installerId: uid }) : null;
  const handOver = mayAssign ? (shortfall) => setHandingOver({ shortfall }) : null;
  const showMeters = (params) => navigation.navigate('InstallerMeters', { uid, orgId, ...params });

  return (
    <Column grow onLayout={({ nativeEvent: { layout } }) => layout.width && setTwoColumns(layout.width >= TWO_COLUMNS)}>
      <LivePage live={live}>
        {(installer) => <Parts {...{ installer, day, period, twoColumns, assignAll, handOver, showMeters }} />}
      </LivePage>
      {moving && <AssignAllSheet filter={moving} onClose={() => setMoving(null)} />}
      {handingOver && live.data && (
        <HandoverSheet installer={live.data} {...handingOver} onClose={() => setHandingOver(null)} />
      )}
    </Column>
  );
}

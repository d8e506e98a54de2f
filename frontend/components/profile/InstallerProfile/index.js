import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OPEN_STATUSES, plural, USUAL_PERIOD } from '@rules';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { AssignAllSheet } from '@/components/installers/AssignSheet';
import { openJobsOf } from '@/components/installers/presence';
import { LivePage } from '@/components/live/LivePage';
import CountTiles from '@/components/meters/CountTiles';
import { HELD_STATUSES } from '@/components/meters/options';
import { Button, Column, Panes, Section } from '@/components/ui';
import { resources } from '@/stores/resources';
import { RecentActivity } from '../Activity';
import EvidenceFlags from '../EvidenceFlags';
import NeedsAction from '../NeedsAction';
import Now from '../Now';
import TrackRecord from '../TrackRecord';
import Where from '../Where';
import Who from '../Who';

// From this width, what is happening now and what has happened stand side by side.
const TWO_COLUMNS = 740;

function MainAction({ installer, assignAll }) {
  const navigation = useNavigation();
  const { uid, counts, nextPendingSerial } = installer;
  const open = openJobsOf(installer);
  if (assignAll) {
    return (
      open > 0 && (
        <Button
          harmless
          kind="plain"
          icon="swap-horizontal"
          label={`Reassign all open jobs (${open.toLocaleString('en')})`}
          onPress={() => assignAll({ statuses: OPEN_STATUSES })}
        />
      )
    );
  }
  const review = () => navigation.push('Meter', { serial: nextPendingSerial, reviewing: uid });
  return (
    nextPendingSerial && (
      <Button
        harmless
        icon="shield-checkmark-outline"
        label={`Review ${plural(counts.installed, 'pending record')}`}
        onPress={review}
      />
    )
  );
}

/** One installer, most urgent first. Everything on it is live. */
export default function InstallerProfile({ uid, orgId }) {
  const navigation = useNavigation();
  const mayAssign = useMe().role === 'map_user';
  const [days, setDays] = useState(USUAL_PERIOD);
  const [moving, setMoving] = useState(null);
  const [twoColumns, setTwoColumns] = useState(useIsDesk());
  // The period on show stays, and stays live, until the chosen one has loaded.
  const [shownDays, setShownDays] = useState(days);
  const chosen = useLive(resources.installer(uid, days, orgId));
  if (chosen.data && shownDays !== days) setShownDays(days);
  const profile = useLive(resources.installer(uid, shownDays, orgId));
  const assignAll = mayAssign ? (filter) => setMoving({ ...filter, installerId: uid }) : null;
  const showMeters = (params) => navigation.navigate('InstallerMeters', { uid, orgId, ...params });

  return (
    <Column grow onLayout={({ nativeEvent: { layout } }) => layout.width && setTwoColumns(layout.width >= TWO_COLUMNS)}>
      <LivePage live={profile}>
        {(installer) => (
          <Panes beside={twoColumns}>
            <>
              <Who installer={installer} />
              <Now installer={installer} />
              <Section
                title="Meters held"
                action={
                  <Button
                    small
                    harmless
                    kind="quiet"
                    label="See all"
                    aria-label="See all meters"
                    onPress={() => showMeters()}
                  />
                }
              >
                <CountTiles
                  counts={installer.counts}
                  statuses={HELD_STATUSES}
                  onOpen={(status) => showMeters({ status })}
                />
                <MainAction installer={installer} assignAll={assignAll} />
              </Section>
              <NeedsAction installer={installer} assignAll={assignAll} showMeters={showMeters} />
            </>
            <>
              <Where installer={installer} />
              <TrackRecord installer={installer} chosen={{ ...chosen, days }} onDays={setDays} />
              <EvidenceFlags installer={installer} />
              <RecentActivity installer={installer} />
            </>
          </Panes>
        )}
      </LivePage>
      {moving && <AssignAllSheet filter={moving} onClose={() => setMoving(null)} />}
    </Column>
  );
}

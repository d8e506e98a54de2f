import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { handoverWarnings, hasCustomerDetails, mayMove, metresBetween, needsAnotherInstaller, plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useOnce } from '@/components/hooks/useOnce';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import LiveList from '@/components/live/LiveList';
import { distanceInWords } from '@/components/meters/distance';
import { useActedOn } from '@/components/meters/useActedOn';
import Avatar from '@/components/people/Avatar';
import { AppText, Awaiting, Blank, Button, Card, Column, Notice, Problem, Row, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import HandoverNotice, { holdingsOf } from '../HandoverNotice';
import { openJobsOf, presenceInWords } from '../presence';
import styles from './styles';

export const assignVerb = (meters) => (meters.length && meters.every(needsAnotherInstaller) ? 'Reassign' : 'Assign');

const movableTo = (meters, { uid }) =>
  meters.filter((meter) => !needsAnotherInstaller(meter) || meter.installerId !== uid);

function distanceTo(meters, { lastLocation }, clock) {
  if (!lastLocation) return 'No location yet';
  const nearest = meters.reduce(
    (least, { customer }) => Math.min(least, metresBetween(lastLocation, customer)),
    Infinity,
  );
  return `${distanceInWords(nearest)} away, as of ${clock.ago(lastLocation.at)}`;
}

function Candidate({ installer, meters, chosen, locked, onChoose }) {
  const clock = useClock();
  const { displayName, presence } = installer;
  return (
    <Card
      role="radio"
      aria-checked={chosen}
      selected={chosen}
      disabled={locked && !chosen}
      onPress={onChoose}
      style={styles.candidate}
    >
      <Row gap="ms">
        <Avatar name={displayName} online={presence.online} />
        <Column gap="xs" grow>
          <Row spread wrap style={styles.headline}>
            <AppText kind="strong">{displayName}</AppText>
            <AppText kind="smallStrong" tone="info">
              {plural(openJobsOf(installer), 'open job')}
            </AppText>
          </Row>
          <AppText kind="small" tone={presence.online ? 'good' : 'quiet'}>
            {presenceInWords(installer, clock)}
          </AppText>
          <AppText kind="small" tone="quiet">
            {distanceTo(meters, installer, clock)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** Least loaded first, as they stood when the sheet opened, so that the choice does not shuffle. */
function useCandidates(installers, meters) {
  const [loads, setLoads] = useState(null);
  if (installers && !loads) setLoads(new Map(installers.map((installer) => [installer.uid, openJobsOf(installer)])));
  const loadOf = ({ uid }) => loads?.get(uid) ?? Number.MAX_SAFE_INTEGER;
  return installers
    ?.filter((installer) => installer.status === 'active' && movableTo(meters, installer).length)
    .sort((a, b) => loadOf(a) - loadOf(b) || a.displayName.localeCompare(b.displayName));
}

/** The installer picker, for meters that the caller keeps live. */
export function AssignSheet({ meters: liveMeters, onAssigned, onClose }) {
  const { commands } = useWorkspace();
  const roster = useLive(resources.roster(useMe().orgId));
  const task = useTask();
  const close = useOnce(onClose);
  const { meters, meaning, leftOut } = useActedOn(liveMeters.filter(hasCustomerDetails), task.busy);
  const [chosenUid, setChosenUid] = useState(null);
  const candidates = useCandidates(roster.data?.items, meters);
  const chosen = candidates?.find(({ uid }) => uid === chosenUid);
  const verb = assignVerb(meters);
  const holdings = holdingsOf(roster.data?.items, meters);

  function choose({ uid }) {
    setChosenUid(uid);
    task.reset();
  }

  async function assign() {
    const moving = movableTo(meters, chosen);
    if (!(await task.run(() => commands.assign(moving, chosen.uid)))) return;
    Haptics.notificationAsync().catch(() => {});
    announce(`${plural(moving.length, 'meter')} assigned to ${chosen.displayName}.`);
    onAssigned?.();
    close();
  }

  const footer = (
    <>
      {!!leftOut && !task.error && <Notice tone="warning" text={leftOut} />}
      <HandoverNotice holdings={holdings.filter(([holder]) => holder !== chosen)} />
      <Problem error={task.error} />
      <Button
        meaning={`${meaning} ${handoverWarnings(holdings)}`}
        label={chosen ? `${verb} to ${chosen.displayName}` : 'Choose an installer'}
        disabled={!chosen}
        busy={task.busy}
        onPress={assign}
      />
    </>
  );
  const empty = meters.length ? (
    <Blank
      icon="people-outline"
      title="No other active installer"
      text="Invite one under Installers. They can take jobs once they have signed in."
    />
  ) : (
    <Blank icon="checkmark-done" title="Nothing is left to assign" text="These meters have changed." />
  );

  return (
    <Sheet title={`${verb} ${plural(meters.length, 'meter')}`} scrolls={false} footer={footer} onClose={close}>
      <LiveList
        live={roster}
        rows={candidates}
        keyOf={({ uid }) => uid}
        stampOf={openJobsOf}
        empty={empty}
        renderRow={(installer) => (
          <Candidate
            installer={installer}
            meters={meters}
            chosen={installer === chosen}
            locked={task.busy}
            onChoose={() => choose(installer)}
          />
        )}
      />
    </Sheet>
  );
}

/** The picker for every meter that matches `filter`. */
export function AssignAllSheet({ filter, onClose }) {
  const me = useMe();
  const live = useLive(resources.allMeters(filter));
  if (!live.data) {
    return (
      <Sheet title="Reassign" onClose={onClose}>
        <Awaiting live={live} />
      </Sheet>
    );
  }
  return <AssignSheet meters={live.data.items.filter((meter) => mayMove(me, meter, 'assigned'))} onClose={onClose} />;
}

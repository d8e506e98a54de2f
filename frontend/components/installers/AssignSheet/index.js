import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import {
  firstDayOf,
  handoverWarnings,
  hasCustomerDetails,
  isOff,
  mayMove,
  needsAnotherInstaller,
  plural,
} from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useOnce } from '@/components/hooks/useOnce';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { AssignmentDay, UNFINISHED_DAY } from '@/components/meters/DayChoice';
import { useActedOn } from '@/components/meters/useActedOn';
import { Awaiting, Button, Notice, Problem, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import HandoverNotice, { holdingsOf } from '../HandoverNotice';
import InstallerPicker from '../InstallerPicker';

export const assignVerb = (meters) => (meters.length && meters.every(needsAnotherInstaller) ? 'Reassign' : 'Assign');

const canGoTo = ({ uid }, meter) => !needsAnotherInstaller(meter) || meter.installerId !== uid;

/** The installer picker, for meters that the caller keeps live. */
export function AssignSheet({ meters: liveMeters, suggestedDay, onAssigned, onClose }) {
  const { commands } = useWorkspace();
  const roster = useLive(resources.roster(useMe().orgId));
  const task = useTask();
  const close = useOnce(onClose);
  const { meters, meaning, leftOut } = useActedOn(liveMeters.filter(hasCustomerDetails), task.busy);
  const [chosenUid, setChosenUid] = useState(null);
  const [day, setDay] = useState(suggestedDay);
  const { today } = useClock();
  const firstDay = day || firstDayOf(meters, today);
  const candidates = roster.data?.items.filter(
    (installer) => installer.status === 'active' && meters.some((meter) => canGoTo(installer, meter)),
  );
  const chosen = candidates?.find(({ uid }) => uid === chosenUid);
  const verb = assignVerb(meters);
  const holdings = holdingsOf(roster.data?.items, meters);
  const staying = chosen ? meters.filter((meter) => !canGoTo(chosen, meter) && meter.plannedDate !== day).length : 0;

  function choose({ uid }) {
    setChosenUid(uid);
    task.reset();
  }

  async function assign() {
    const moving = meters.filter((meter) => canGoTo(chosen, meter));
    if (!(await task.run(() => commands.assign(moving, chosen.uid, day)))) return;
    Haptics.notificationAsync().catch(() => {});
    announce(`${plural(moving.length, 'meter')} assigned to ${chosen.displayName}.`);
    onAssigned?.();
    close();
  }

  const footer = (
    <>
      {!!leftOut && !task.error && <Notice tone="warning" text={leftOut} />}
      <HandoverNotice holdings={holdings.filter(([holder]) => holder !== chosen)} />
      {chosen && isOff(chosen, firstDay) && <Notice tone="warning" text={`${chosen.displayName} is off that day.`} />}
      {!!day && staying > 0 && (
        <Notice
          text={`${chosen.displayName} already has ${plural(staying, 'job')} of these. Use Set date for those.`}
        />
      )}
      <Problem error={task.error} />
      <Button
        meaning={`${meaning} ${handoverWarnings(holdings)}`}
        label={chosen ? `${verb} to ${chosen.displayName}` : 'Choose an installer'}
        disabled={!chosen || day === UNFINISHED_DAY}
        busy={task.busy}
        onPress={assign}
      />
    </>
  );

  return (
    <Sheet title={`${verb} ${plural(meters.length, 'meter')}`} scrolls={false} footer={footer} onClose={close}>
      <InstallerPicker
        {...{ roster, candidates, meters, chosenUid }}
        day={firstDay}
        locked={task.busy}
        onChoose={choose}
      >
        <AssignmentDay meters={meters} value={day} onChange={setDay} />
      </InstallerPicker>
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

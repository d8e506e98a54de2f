import { useState } from 'react';
import { isOff, listInWords, plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useOnce } from '@/components/hooks/useOnce';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Button, Notice, Problem, Row, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import DayChoice, { UNFINISHED_DAY } from '../DayChoice';
import { useActedOn } from '../useActedOn';

/** Plans the jobs of meters that the caller keeps live for one day. */
export default function DateSheet({ meters: liveMeters, onDone, onClose }) {
  const { commands } = useWorkspace();
  const clock = useClock();
  const team = useLive(resources.roster(useMe().orgId)).data?.items ?? [];
  const task = useTask();
  const close = useOnce(onClose);
  const { meters, meaning, leftOut } = useActedOn(liveMeters, task.busy);
  const [day, setDay] = useState();
  const jobs = plural(meters.length, 'job');
  const isChosen = day !== undefined && day !== UNFINISHED_DAY;
  const holders = new Set(meters.map(({ installerId }) => installerId));
  const absent = team.filter((one) => day && holders.has(one.uid) && isOff(one, day)).map((one) => one.displayName);

  async function save() {
    if (!(await task.run(() => commands.setPlannedDate(meters, day)))) return;
    announce(day ? `${jobs} planned for ${clock.dayName(day)}.` : `The date of ${jobs} is cleared.`);
    onDone();
    close();
  }

  const deed = day ? `Plan for ${clock.dayName(day)}` : 'Clear the date';
  const footer = (
    <>
      {!!leftOut && !task.error && <Notice tone="warning" text={leftOut} />}
      {absent.length > 0 && <Notice tone="warning" text={`Off that day: ${listInWords(absent, 3)}.`} />}
      <Problem error={task.error} />
      <Button
        meaning={meaning}
        label={isChosen ? deed : 'Choose a day'}
        disabled={!isChosen || !meters.length}
        busy={task.busy}
        onPress={save}
      />
    </>
  );
  return (
    <Sheet title={`Set the date of ${jobs}`} footer={footer} onClose={close}>
      <DayChoice label="New date" value={day} onChange={setDay} />
      <Row spread wrap>
        <AppText kind="small" tone="quiet">
          Installers keep their jobs, and are told.
        </AppText>
        <Button small harmless kind="quiet" label="No date" onPress={() => setDay(null)} />
      </Row>
    </Sheet>
  );
}

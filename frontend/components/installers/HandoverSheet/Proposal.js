import { useState } from 'react';
import { firstDayOf, handoverWarnings, isLeftToday, jobsToKeep, listInWords, plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useFrozen } from '@/components/hooks/useFinger';
import { useOnce } from '@/components/hooks/useOnce';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { useActedOn } from '@/components/meters/useActedOn';
import { AppText, Blank, Button, Chips, Column, Notice, Problem, Sheet } from '@/components/ui';
import { announce } from '@/stores/toasts';
import HandoverNotice, { holdingsOf, vansInWords } from '../HandoverNotice';
import InstallerPicker from '../InstallerPicker';
import Shares from './Shares';
import styles from './styles';
import { useSplit } from './useSplit';

export default function Proposal({ installer, roster, openJobs, shortfall, onClose }) {
  const { commands } = useWorkspace();
  const { today } = useClock();
  const task = useTask();
  const close = useOnce(onClose);
  const team = useFrozen(roster.data.items, task.busy);
  const colleagues = team.filter(({ uid, status }) => status === 'active' && uid !== installer.uid);
  const { meters: all, meaning, leftOut } = useActedOn(openJobs, task.busy);
  const todays = all.filter((job) => isLeftToday(job, today));
  const [todayOnly, setTodayOnly] = useState(todays.length > 0);
  const [kept, setKept] = useState(() => (shortfall ? jobsToKeep(todays, shortfall) : []).map(({ serial }) => serial));
  const listed = todayOnly ? todays : all;
  const jobs = listed.filter(({ serial }) => !kept.includes(serial));
  const staying = { taker: installer, stays: true, meters: listed.filter(({ serial }) => kept.includes(serial)) };
  const split = useSplit(jobs, colleagues, { today, todayOnly });
  const [changing, setChanging] = useState(null);
  const holdings = holdingsOf(team, jobs);

  async function handOver() {
    const shares = split.shares.map(({ taker, meters }) => ({ installerId: taker.uid, meters }));
    split.settle();
    if (!(await task.run(() => commands.handOver(shares)))) return;
    const names = split.shares.map(({ taker }) => taker.displayName);
    announce(`${plural(jobs.length, 'job')} handed over to ${listInWords(names, 3)}.`);
    close();
  }

  if (changing) {
    const { job, taker } = changing;
    const choose = (chosen) => {
      split.give(job, chosen);
      setKept(kept.filter((serial) => serial !== job.serial));
      setChanging(null);
    };
    const keep = () => {
      split.settle();
      setKept([...kept, job.serial]);
      setChanging(null);
    };
    return (
      <Sheet
        title="Who takes it?"
        subtitle={job.customer.address}
        scrolls={false}
        footer={<Button harmless kind="plain" label={`Keep with ${installer.displayName}`} onPress={keep} />}
        onClose={() => setChanging(null)}
      >
        <InstallerPicker
          roster={roster}
          candidates={colleagues}
          meters={[job]}
          day={firstDayOf([job], today)}
          chosenUid={taker.uid}
          onChoose={choose}
        />
      </Sheet>
    );
  }

  const scopes = [
    { value: true, label: `Today’s jobs (${todays.length.toLocaleString('en')})` },
    { value: false, label: `All open jobs (${all.length.toLocaleString('en')})` },
  ];
  const header = (
    <>
      {!!leftOut && !task.error && <Notice tone="warning" text={leftOut} />}
      <AppText kind="small" tone="quiet">
        {vansInWords(jobs)}
      </AppText>
      {split.excused.map((one) => (
        <Button
          key={one.uid}
          small
          kind="plain"
          label={`Bring back ${one.displayName}`}
          disabled={task.busy}
          onPress={() => split.bringBack(one)}
        />
      ))}
    </>
  );
  const empty = jobs.length ? (
    <Blank icon="people-outline" title="Nobody is left to take them" text="Give them another day from Stock." />
  ) : (
    <Blank icon="checkmark-done" title={todayOnly ? 'No jobs are left today' : 'No open jobs'} />
  );
  const footer = (
    <>
      <HandoverNotice holdings={holdings} />
      <Problem error={task.error} />
      <Button
        meaning={`${meaning} ${kept} ${split.shares.map(({ taker, meters }) => taker.uid + meters.length)} ${handoverWarnings(holdings)}`}
        label={`Hand over ${plural(jobs.length, 'job')}`}
        disabled={!jobs.length || !split.isWhole}
        busy={task.busy}
        onPress={handOver}
      />
    </>
  );
  return (
    <Sheet title="Hand over" subtitle={installer.displayName} scrolls={false} footer={footer} onClose={close}>
      <Column style={styles.scopes}>
        <Chips
          label="Which jobs"
          options={scopes}
          value={todayOnly}
          onChange={(only) => task.busy || setTodayOnly(only)}
        />
      </Column>
      <Shares
        {...{ split, staying, todayOnly, header, empty }}
        live={roster}
        locked={task.busy}
        onChange={(job, taker) => setChanging({ job, taker })}
      />
    </Sheet>
  );
}

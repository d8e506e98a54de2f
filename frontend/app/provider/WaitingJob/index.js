import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { STEP_WORDS } from '@rules';
import MeterPicker from '@/components/corrections/MeterPicker';
import CustomerForm from '@/components/customers/CustomerForm';
import SaveDetails from '@/components/customers/SaveDetails';
import Unsavable from '@/components/customers/Unsavable';
import { useDetails } from '@/components/customers/useDetails';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import CustomerCard from '@/components/meters/CustomerCard';
import History from '@/components/meters/History';
import OnAWall from '@/components/meters/OnAWall';
import Records from '@/components/meters/Records';
import { Awaiting, Button, ConfirmSheet, Notice, Problem, Row } from '@/components/ui';
import { resources } from '@/stores/resources';

function Actions({ job }) {
  const { commands } = useWorkspace();
  const navigation = useNavigation();
  const task = useTask();
  const [picking, setPicking] = useState(false);
  const openMeter = (serial) => navigation.replace('Meter', { serial });
  const setCancelled = (cancelled) => task.run(() => commands.cancelJob(job.id, cancelled));

  async function pair(meter) {
    const paired = await task.run(() => commands.correct({ kind: 'pair', meters: [meter], jobId: job.id }));
    if (paired && navigation.isFocused()) openMeter(meter.serial);
  }

  function buttons() {
    if (job.serial) return <Button harmless label={`Open meter ${job.serial}`} onPress={() => openMeter(job.serial)} />;
    if (job.cancelledAt) return <Button label="Reopen the job" busy={task.busy} onPress={() => setCancelled(false)} />;
    return (
      <Row wrap>
        <Button grow kind="danger" label="Cancel job" disabled={task.busy} onPress={() => setCancelled(true)} />
        <Button grow label={STEP_WORDS.pair.action} onPress={() => setPicking(true)} />
      </Row>
    );
  }

  return (
    <>
      {!picking && <Problem error={task.error} />}
      {buttons()}
      {picking && (
        <MeterPicker
          title={STEP_WORDS.pair.action}
          action="Use"
          task={task}
          onPick={pair}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function Standing({ job: { serial, cancelledAt, cancelledByName } }) {
  const clock = useClock();
  if (serial) return <Notice text={`This job has meter ${serial}, and is changed there.`} />;
  if (!cancelledAt) return <Notice icon="hourglass-outline" text="This job is waiting for a meter." />;
  return <Notice tone="warning" text={`Cancelled by ${cancelledByName}, ${clock.when(cancelledAt)}.`} />;
}

function Detail({ live, job }) {
  const { commands } = useWorkspace();
  const details = useDetails(job, job.id, (values) => commands.saveJob(job.id, values));
  const { isEdited } = details.form;
  const isWaiting = !job.serial && !job.cancelledAt;

  function footer() {
    if (!isEdited) return <Actions job={job} />;
    if (isWaiting) return <SaveDetails details={details} />;
    const obstacle = `The job has just been ${job.serial ? 'given a meter' : 'cancelled'}`;
    return <Unsavable obstacle={obstacle} form={details.form} />;
  }

  return (
    <Screen title={job.customer.name} subtitle="Job" toolbar={<Standing job={job} />} footer={footer()}>
      <LivePage live={live}>
        {(shown) => (
          <>
            <OnAWall meter={shown} />
            {isWaiting || isEdited ? <CustomerForm {...details} /> : <CustomerCard meter={shown} />}
            <Records meter={{ ...shown, jobId: shown.id }} />
            <History meter={shown} />
          </>
        )}
      </LivePage>
      {details.leaving && <ConfirmSheet {...details.leaving} />}
    </Screen>
  );
}

/** A job that has no meter. */
export default function WaitingJob({ route: { params } }) {
  const live = useLive(resources.job(params.id));
  if (live.data) return <Detail key={params.id} live={live} job={live.data} />;
  return (
    <Screen title="Job">
      <Awaiting live={live} />
    </Screen>
  );
}

import { useState } from 'react';
import { FITTED_STATUSES, OPEN_STATUSES, REWORK_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import FailureSheet from '@/components/jobs/FailureSheet';
import LocationPrompt from '@/components/jobs/LocationPrompt';
import ReassignedNotice from '@/components/jobs/ReassignedNotice';
import { useFix } from '@/components/jobs/useFix';
import { useJob } from '@/components/jobs/useJobs';
import { useVisitAction } from '@/components/jobs/useVisitAction';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { openInMaps } from '@/components/map/links';
import CustomerCard from '@/components/meters/CustomerCard';
import { eventReason, eventTitle } from '@/components/meters/eventWords';
import History from '@/components/meters/History';
import MeterCard from '@/components/meters/MeterCard';
import Records from '@/components/meters/Records';
import { Button, Notice, Problem } from '@/components/ui';

const WAITING = {
  failed: 'Reported as failed. It is waiting for your supervisor.',
  rejected: 'This installation was rejected. It is waiting for your supervisor.',
};

const UNSENT = { install: 'The installation', fail: 'The failure report' };

function Standing({ job: { status, pending } }) {
  // A start is sent in a moment, and should not make the page jump.
  if (!pending || status === 'in_progress') return WAITING[status] && <Notice text={WAITING[status]} />;
  const text = `${UNSENT[pending.at(-1).kind]} is saved on this phone. Nobody else can see it until it has been sent.`;
  return <Notice icon="cloud-upload-outline" title="Not sent yet" text={text} />;
}

function EarlierTrouble({ history }) {
  const clock = useClock();
  return history
    .filter(({ to }) => REWORK_STATUSES.includes(to))
    .map((event) => (
      <Notice
        key={event.version}
        tone="warning"
        title={`${eventTitle(event)} ${clock.when(event.capturedAt)}`}
        text={eventReason(event)}
      />
    ));
}

export default function JobDetail({ navigation, route: { params } }) {
  const { job, reassigned, live } = useJob(params.serial);
  const status = reassigned ? null : job?.status;
  const gps = useFix(OPEN_STATUSES.includes(status) && status);
  const act = useVisitAction(job, gps);
  const task = useTask();
  const [reporting, setReporting] = useState(false);

  const start = () => task.run(async () => (await gps.permit()) && act('start'));
  const complete = async () => (await gps.permit()) && navigation.navigate('Install', { serial: job.serial });
  const actions = {
    assigned: <Button icon="play" label="Start" busy={task.busy} onPress={start} />,
    in_progress: (
      <>
        <Button small kind="danger" label="Report failure" onPress={() => setReporting(true)} />
        <Button icon="checkmark-circle" label="Complete installation" onPress={complete} />
      </>
    ),
  };

  return (
    <Screen
      title={params.serial}
      subtitle="Job"
      toolbar={reassigned && <ReassignedNotice text="Your supervisor has taken it off your list." />}
      footer={
        actions[status] && (
          <>
            <Problem error={task.error} />
            {actions[status]}
          </>
        )
      }
    >
      {!reassigned && (
        <LivePage live={{ ...live, data: job }}>
          {(shown) => (
            <>
              <Standing job={shown} />
              <MeterCard meter={shown} />
              <CustomerCard meter={shown}>
                {!FITTED_STATUSES.includes(shown.status) && <EarlierTrouble history={shown.history} />}
                <Button
                  small
                  harmless
                  kind="plain"
                  icon="navigate-outline"
                  label="Open in a maps app"
                  onPress={() => openInMaps(shown.customer)}
                />
              </CustomerCard>
              {!OPEN_STATUSES.includes(shown.status) && !shown.pending && <Records meter={shown} />}
              <History events={shown.history} />
            </>
          )}
        </LivePage>
      )}
      <LocationPrompt gps={gps} />
      {reporting && status === 'in_progress' && (
        <FailureSheet job={job} act={act} onClose={() => setReporting(false)} />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { Linking } from 'react-native';
import { OPEN_STATUSES, REWORK_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import FailureSheet from '@/components/jobs/FailureSheet';
import LocationPrompt from '@/components/jobs/LocationPrompt';
import ReassignedNotice from '@/components/jobs/ReassignedNotice';
import { useFix } from '@/components/jobs/useFix';
import { useJob } from '@/components/jobs/useJobs';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { mapLinkTo } from '@/components/map/links';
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
  const { queue } = useWorkspace();
  const { job, reassigned, live } = useJob(params.serial);
  const status = reassigned ? null : job?.status;
  const gps = useFix(OPEN_STATUSES.includes(status) && status);
  const task = useTask();
  const [reporting, setReporting] = useState(false);

  const start = () => task.run(async () => (await gps.permit()) && queue.add('start', job, { location: gps.inHand() }));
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
      toolbar={reassigned && <ReassignedNotice text="Your supervisor has given it to another installer." />}
      footer={actions[status]}
    >
      {!reassigned && (
        <LivePage live={{ ...live, data: job }}>
          {(shown) => (
            <>
              <Problem error={task.error} />
              {WAITING[shown.status] && <Notice text={WAITING[shown.status]} />}
              <MeterCard meter={shown} />
              <CustomerCard meter={shown}>
                <EarlierTrouble history={shown.history} />
                <Button
                  small
                  kind="plain"
                  icon="navigate-outline"
                  label="Open in a maps app"
                  onPress={() => Linking.openURL(mapLinkTo(shown.customer))}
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
        <FailureSheet job={job} gps={gps} onClose={() => setReporting(false)} />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { FITTED_STATUSES, OPEN_STATUSES, STEP_WORDS } from '@rules';
import { useTask } from '@/components/hooks/useTask';
import AmendSheet from '@/components/jobs/AmendSheet';
import FailureSheet from '@/components/jobs/FailureSheet';
import LocationPrompt from '@/components/jobs/LocationPrompt';
import LossNotice from '@/components/jobs/LossNotice';
import { useFix } from '@/components/jobs/useFix';
import { useJob } from '@/components/jobs/useJobs';
import { useVisitAction } from '@/components/jobs/useVisitAction';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { openInMaps } from '@/components/map/links';
import CustomerCard from '@/components/meters/CustomerCard';
import History from '@/components/meters/History';
import MeterCard from '@/components/meters/MeterCard';
import OnAWall from '@/components/meters/OnAWall';
import { Button, Problem, Row } from '@/components/ui';
import KeptWork from './KeptWork';
import { EarlierTrouble, OfficeChanges, Standing } from './notices';
import OwnRecords from './OwnRecords';
import Start from './Start';
import UndoStart from './UndoStart';

function Story({ job }) {
  return (
    <>
      <Standing job={job} />
      <KeptWork job={job} />
      <OnAWall meter={job} />
      <OfficeChanges job={job} />
      <MeterCard meter={job} />
      <CustomerCard meter={job}>
        {!FITTED_STATUSES.includes(job.status) && <EarlierTrouble job={job} />}
        <Button
          small
          harmless
          kind="plain"
          icon="navigate-outline"
          label="Open in a maps app"
          onPress={() => openInMaps(job.customer)}
        />
      </CustomerCard>
      {!OPEN_STATUSES.includes(job.status) && <OwnRecords job={job} />}
      <History meter={job} />
    </>
  );
}

export default function JobDetail({ navigation, route: { params } }) {
  const { job, loss, live } = useJob(params.serial);
  const status = loss ? null : job?.status;
  const movedTo = loss?.movedTo;
  const gps = useFix(OPEN_STATUSES.includes(status) && status);
  const act = useVisitAction(job, gps);
  const task = useTask();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const complete = async () => (await gps.permit()) && navigation.navigate('Install', { serial: params.serial });
  const follow = () => navigation.replace('Meter', { serial: movedTo });
  const actions = {
    assigned: <Start job={job} task={task} gps={gps} onStart={() => act('start')} />,
    in_progress: (
      <>
        <Row wrap>
          <UndoStart job={job} task={task} />
          <Button small grow kind="danger" label="Report failure" onPress={() => setSheet('fail')} />
        </Row>
        <Button icon="checkmark-circle" label="Complete installation" onPress={complete} />
      </>
    ),
    installed: (
      <Button kind="plain" icon="create-outline" label={STEP_WORDS.amend.action} onPress={() => setSheet('amend')} />
    ),
  };
  const action = movedTo ? <Button harmless label={`Open ${movedTo}`} onPress={follow} /> : actions[status];

  return (
    <Screen
      title={params.serial}
      subtitle="Job"
      toolbar={loss && <LossNotice loss={loss} text={!movedTo && 'The job is no longer on your list.'} />}
      footer={
        action && (
          <>
            <Problem error={task.error} />
            {action}
          </>
        )
      }
    >
      {!loss && <LivePage live={{ ...live, data: job }}>{(shown) => <Story job={shown} />}</LivePage>}
      <LocationPrompt gps={gps} />
      {sheet === 'fail' && status === 'in_progress' && <FailureSheet job={job} act={act} onClose={closeSheet} />}
      {sheet === 'amend' && <AmendSheet job={job} tooLate={status !== 'installed'} onClose={closeSheet} />}
    </Screen>
  );
}

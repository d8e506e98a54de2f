import { FITTED_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import JobRow from '@/components/jobs/JobRow';
import { useJobs } from '@/components/jobs/useJobs';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import { statusOptions } from '@/components/meters/options';
import { AppText, Blank, Chips } from '@/components/ui';
import { resources } from '@/stores/resources';

const GROUPS = {
  in_progress: 'In progress',
  assigned: 'Assigned',
  unsent: 'Done, not sent yet',
  installed: 'Installed',
  failed: 'Failed, waiting for your supervisor',
  rejected: 'Rejected, waiting for your supervisor',
};
const FILTERS = [
  ...statusOptions(['assigned', 'in_progress', 'failed', 'rejected']),
  { value: 'fitted', label: 'Finished' },
];

const byPlan = (a, b) => (a.plannedDate ?? '9').localeCompare(b.plannedDate ?? '9') || a.serial.localeCompare(b.serial);

const groupOf = ({ status, pending }) => (pending && status !== 'in_progress' ? 'unsent' : status);

function grouped(jobs, only) {
  return Object.entries(GROUPS).flatMap(([group, title]) => {
    const members = jobs.filter((job) => groupOf(job) === group && (!only || only === job.status)).sort(byPlan);
    return members.length ? [{ serial: group, heading: `${title} · ${members.length}` }, ...members] : [];
  });
}

export default function Jobs({ navigation, route }) {
  const me = useMe();
  const filter = route.params?.status;
  const setFilter = (status) => navigation.setParams({ status });
  const { live, jobs } = useJobs();
  const showsFinished = filter === 'fitted';
  const finished = useLive(showsFinished ? resources.meters({ statuses: FITTED_STATUSES }) : null);
  const empty = filter ? (
    <Blank icon="funnel-outline" title="No jobs with this status" />
  ) : (
    <Blank icon="clipboard-outline" title="No meters assigned yet." text="New jobs appear here by themselves." />
  );
  return (
    <Screen
      title="Jobs"
      subtitle={me.displayName}
      toolbar={<Chips label="Status" options={FILTERS} value={filter} onChange={setFilter} />}
    >
      <LiveList
        live={showsFinished ? finished : live}
        rows={showsFinished ? finished.data?.items : jobs && grouped(jobs, filter)}
        view={filter}
        keyOf={({ serial }) => serial}
        stampOf={({ heading, status, revision }) => (heading ? undefined : `${status} ${revision}`)}
        typeOf={({ heading }) => (heading ? 'heading' : 'job')}
        empty={empty}
        renderRow={(row) =>
          row.heading ? (
            <AppText kind="label" role="heading" aria-level={2}>
              {row.heading}
            </AppText>
          ) : (
            <JobRow job={row} />
          )
        }
      />
    </Screen>
  );
}

import { OPEN_STATUSES } from '@rules';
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
  failed: 'Failed, waiting for your supervisor',
  rejected: 'Rejected, waiting for your supervisor',
  installed: 'Installed, waiting for review',
};
const FILTERS = [
  ...statusOptions(['assigned', 'in_progress', 'failed', 'rejected']),
  { value: 'fitted', label: 'Finished' },
];

const byPlan = (a, b) => (a.plannedDate ?? '9').localeCompare(b.plannedDate ?? '9') || a.serial.localeCompare(b.serial);

const groupOf = ({ status, pending }) => (pending && !OPEN_STATUSES.includes(status) ? 'unsent' : status);

function grouped(jobs, only) {
  return Object.entries(GROUPS).flatMap(([group, title]) => {
    const members = jobs.filter((job) => groupOf(job) === group && (!only || only === job.status)).sort(byPlan);
    return members.length ? [{ serial: group, heading: `${title} · ${members.length}` }, ...members] : [];
  });
}

/** Records that wait for review are on the phone. Verified ones come from the server. */
function finished(jobs, { data, error }) {
  const waiting = grouped(
    jobs.filter((job) => !data?.items.some(({ serial }) => serial === job.serial)),
    'installed',
  );
  const heading = { serial: 'verified', heading: data ? 'Verified' : `Verified · ${error ? 'not loaded' : 'loading'}` };
  if (!data) return waiting.length ? [...waiting, heading] : undefined;
  return data.items.length ? [...waiting, heading, ...data.items] : waiting;
}

export default function Jobs({ navigation, route }) {
  const me = useMe();
  const filter = route.params?.status;
  const setFilter = (status) => navigation.setParams({ status });
  const { live, jobs } = useJobs();
  const showsFinished = filter === 'fitted';
  const verified = useLive(showsFinished ? resources.meters({ statuses: ['verified'] }) : null);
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
        live={showsFinished ? verified : live}
        rows={showsFinished ? finished(jobs ?? [], verified) : jobs && grouped(jobs, filter)}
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

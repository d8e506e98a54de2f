import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { byPlan, OPEN_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useSettled } from '@/components/hooks/useSettled';
import { useMe } from '@/components/hooks/useWorkspace';
import Carry from '@/components/jobs/Carry';
import JobRow from '@/components/jobs/JobRow';
import { useFix } from '@/components/jobs/useFix';
import { useJobs } from '@/components/jobs/useJobs';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import { statusOptions } from '@/components/meters/options';
import { AppText, Blank, Chips, SearchField } from '@/components/ui';
import { resources } from '@/stores/resources';
import { matching } from './search';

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

function NoJobs({ search, filter }) {
  if (search)
    return (
      <Blank
        icon="search"
        title="No job here matches"
        text={
          filter === 'fitted' ? 'Verified jobs are found by serial.' : 'Try a name, street, serial or account number.'
        }
      />
    );
  if (filter) return <Blank icon="funnel-outline" title="No jobs with this status" />;
  return <Blank icon="clipboard-outline" title="No meters assigned yet." text="New jobs appear here by themselves." />;
}

export default function Jobs({ navigation, route }) {
  const me = useMe();
  const filter = route.params?.status;
  const setFilter = (status) => navigation.setParams({ status });
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed.trim());
  const search = typed && settled;
  const { live, jobs: held } = useJobs();
  const jobs = matching(held, search);
  // One fix each time the list comes to the front, if location is already allowed. It never leaves the phone.
  const { fix } = useFix(useIsFocused() && held?.length > 0);
  const showsFinished = filter === 'fitted';
  const verified = useLive(showsFinished ? resources.meters({ statuses: ['verified'], search }) : null, { hold: true });
  return (
    <Screen
      title="Jobs"
      subtitle={me.displayName}
      toolbar={
        <>
          <SearchField label="Search jobs" value={typed} onChange={setTyped} />
          <Chips label="Status" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <LiveList
        live={showsFinished ? verified : live}
        rows={showsFinished ? finished(jobs ?? [], verified) : jobs && grouped(jobs, filter)}
        view={`${filter} ${search}`}
        header={held && !filter && !search ? <Carry jobs={held} /> : undefined}
        keyOf={({ serial }) => serial}
        stampOf={({ heading, status, revision }) => (heading ? undefined : `${status} ${revision}`)}
        typeOf={({ heading }) => (heading ? 'heading' : 'job')}
        empty={<NoJobs search={search} filter={filter} />}
        renderRow={(row) =>
          row.heading ? (
            <AppText kind="label" role="heading" aria-level={2}>
              {row.heading}
            </AppText>
          ) : (
            <JobRow job={row} here={fix} />
          )
        }
      />
    </Screen>
  );
}

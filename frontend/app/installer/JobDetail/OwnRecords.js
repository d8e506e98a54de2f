import { AMENDABLE } from '@rules';
import { useOwnRecord } from '@/components/jobs/useJobs';
import Records from '@/components/meters/Records';
import { Card, Fact, Section } from '@/components/ui';

/** The server's records of a job, or the installer's own values while those are newer. */
export default function OwnRecords({ job }) {
  const record = useOwnRecord(job);
  if (job.status !== 'installed' || record === job.installations.at(-1)) return <Records meter={job} />;
  return (
    <Section title="Installation record">
      <Card>
        {Object.entries(AMENDABLE).map(([field, label]) => (
          <Fact key={field} label={label}>
            {record[field]}
          </Fact>
        ))}
      </Card>
    </Section>
  );
}

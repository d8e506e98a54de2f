import { countByModel, isLeftToday } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { AppText, Pill, Row } from '@/components/ui';

/** The meters to have in the van for what is left of today or, with nothing due, for the jobs with no date. */
export default function Carry({ jobs }) {
  const { today } = useClock();
  const due = jobs.filter((job) => isLeftToday(job, today));
  const title = due.length ? 'Carry today' : 'To carry';
  const load = countByModel(due.length ? due : jobs.filter((job) => job.status === 'assigned' && !job.plannedDate));
  if (!load.length) return null;
  return (
    <Row wrap role="region" aria-label={title}>
      <AppText kind="label">{title}</AppText>
      {load.map(({ model, count }) => (
        <Pill key={model} tone="stock" icon="cube-outline" label={`${count.toLocaleString('en')} × ${model}`} />
      ))}
    </Row>
  );
}

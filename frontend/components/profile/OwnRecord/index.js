import { Awaiting, Section } from '@/components/ui';
import { resources } from '@/stores/resources';
import TrackRecord from '../TrackRecord';
import { usePeriod } from '../usePeriod';

/** An installer's own track record, as their supervisor sees it but without the company's figures. */
export default function OwnRecord() {
  const { live, period } = usePeriod(resources.ownRecord);
  if (live.data) return <TrackRecord days={live.data.days} record={live.data.record} period={period} />;
  return (
    <Section title="Track record">
      <Awaiting live={live} />
    </Section>
  );
}

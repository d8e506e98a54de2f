import { useMemo } from 'react';
import { useJobs } from '@/components/jobs/useJobs';
import { pinOf } from '@/components/map/geometry';
import MapScreen from '@/components/meters/MapScreen';

const BLANK = { text: 'Jobs appear here as soon as they are assigned.' };

/** Where there is still work to do. */
export default function JobMap() {
  const { live, jobs } = useJobs();
  const pins = useMemo(
    () =>
      jobs
        ?.filter(({ status }) => status !== 'installed')
        .map(({ serial, status, customer }) => pinOf({ ...customer, serial, status })),
    [jobs],
  );
  return <MapScreen live={live} pins={pins} blank={BLANK} subtitle="Your jobs" />;
}

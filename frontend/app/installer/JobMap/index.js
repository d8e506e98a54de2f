import { useMemo } from 'react';
import { useJobs } from '@/components/jobs/useJobs';
import MapScreen from '@/components/meters/MapScreen';

/** Where there is still work to do. */
export default function JobMap() {
  const { live, jobs } = useJobs();
  const places = useMemo(
    () =>
      jobs
        ?.filter(({ status }) => status !== 'installed')
        .map(({ serial, status, customer: { lat, lng, approximate } }) => ({ serial, status, lat, lng, approximate })),
    [jobs],
  );
  return <MapScreen live={live} places={places} subtitle="Your jobs" />;
}

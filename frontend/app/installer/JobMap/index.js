import { useMemo } from 'react';
import { useJobs } from '@/components/jobs/useJobs';
import MapScreen from '@/components/meters/MapScreen';

export default function JobMap() {
  const { live, jobs } = useJobs();
  const places = useMemo(
    () => jobs?.map(({ serial, status, customer: { lat, lng } }) => ({ serial, status, lat, lng })),
    [jobs],
  );
  return <MapScreen live={live} places={places} subtitle="Your jobs" />;
}

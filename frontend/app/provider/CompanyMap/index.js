import { useMemo, useState } from 'react';
import { UNFINISHED_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { personPin, pinOf, waitingPin } from '@/components/map/geometry';
import MapScreen from '@/components/meters/MapScreen';
import { Chips } from '@/components/ui';
import { resources } from '@/stores/resources';

// The team is in every layer, since the question is always who is near.
const LAYERS = [
  { label: 'All', value: () => true },
  { label: 'Team', value: () => false },
  { label: 'To assign', value: ({ kind }) => kind === 'allocated' || kind === 'waiting' },
  { label: 'Rework', value: ({ trouble }) => trouble },
];

const BLANK = {
  title: 'Nothing to show',
  text: 'A job appears once it has a customer, and an installer once they have started a job.',
};

// A change to one of thousands of places makes one new pin.
const made = new WeakMap();
const pinFor = (place) => made.get(place) ?? made.set(place, pinOf(place)).get(place);

export default function CompanyMap() {
  const clock = useClock();
  const [{ shows }, setLayer] = useState({ shows: LAYERS[0].value });
  const live = useLive(resources.pins({ statuses: ['allocated', ...UNFINISHED_STATUSES] }));
  const places = live.data?.items;
  const waiting = useLive(resources.allWaitingJobs).data?.items;
  const team = useLive(resources.roster(useMe().orgId)).data?.items;
  const jobs = useMemo(
    () =>
      places &&
      places
        .map(pinFor)
        .concat(waiting?.map(waitingPin) ?? [])
        .filter(shows),
    [places, waiting, shows],
  );
  const people = (team ?? [])
    .filter(({ status, lastLocation }) => status === 'active' && lastLocation)
    .map((installer) => personPin(installer, clock));

  return (
    <MapScreen
      live={live}
      pins={jobs?.concat(people)}
      subtitle="Team and unfinished jobs"
      filters={<Chips label="Show" options={LAYERS} value={shows} onChange={(shows) => setLayer({ shows })} />}
      blank={BLANK}
    />
  );
}

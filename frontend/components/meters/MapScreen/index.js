import { useNavigation } from '@react-navigation/native';
import { STATUSES } from '@rules';
import Screen from '@/components/live/Screen';
import { pinOf } from '@/components/map/geometry';
import PinMap from '@/components/map/PinMap';
import { Awaiting, Blank } from '@/components/ui';
import MapLegend from '../MapLegend';

// A change to one of thousands of places makes one new pin.
const made = new WeakMap();
const pinFor = (place) => made.get(place) ?? made.set(place, pinOf(place)).get(place);

function statusesIn(places = []) {
  const present = new Set(places.map(({ status }) => status));
  return STATUSES.filter((status) => present.has(status));
}

/** A Map tab. `places` are `{ serial, status, lat, lng }`, and each pin opens its meter. */
export default function MapScreen({ live, places, subtitle }) {
  const navigation = useNavigation();
  const pins = places?.map(pinFor);
  return (
    <Screen wide title="Map" subtitle={subtitle} toolbar={<MapLegend statuses={statusesIn(places)} />}>
      {!pins && <Awaiting live={live} />}
      {pins?.length === 0 && (
        <Blank icon="map-outline" title="No jobs to show" text="Jobs appear here as soon as they are assigned." />
      )}
      {pins?.length > 0 && (
        <PinMap fill label="Map of jobs" pins={pins} onOpen={(serial) => navigation.navigate('Meter', { serial })} />
      )}
    </Screen>
  );
}

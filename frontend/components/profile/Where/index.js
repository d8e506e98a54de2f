import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OPEN_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { personPin, pinOf } from '@/components/map/geometry';
import PinMap from '@/components/map/PinMap';
import { distanceInWords } from '@/components/meters/distance';
import MapLegend from '@/components/meters/MapLegend';
import { Card, Chips, LinkRow, Section } from '@/components/ui';
import { resources } from '@/stores/resources';

const LAYERS = [
  { value: 'stops', label: 'Stops' },
  { value: 'open', label: 'All open jobs' },
];

function stopPin({ serial, status, customer, number }) {
  const pin = pinOf({ ...customer, serial, status, number });
  return { ...pin, label: `${pin.label}, stop ${number}` };
}

export default function Where({ installer, stops = [] }) {
  const { uid, orgId, lastLocation } = installer;
  const navigation = useNavigation();
  const clock = useClock();
  const [chosen, setChosen] = useState('stops');
  const showsStops = chosen === 'stops' && stops.length > 0;
  const jobs = useLive(
    showsStops ? null : resources.pins({ installerId: uid, mapOrgId: orgId, statuses: OPEN_STATUSES }),
  );
  const person = personPin(installer, clock);
  const places = showsStops ? stops.map(stopPin) : (jobs.data?.items.map(pinOf) ?? []);
  const pins = person ? [...places, person] : places;
  const accuracy = lastLocation?.accuracyM == null ? '' : `, ±${distanceInWords(lastLocation.accuracyM)}`;
  return (
    <Section
      title="Where"
      action={stops.length > 0 && <Chips label="On the map" options={LAYERS} value={chosen} onChange={setChosen} />}
    >
      <Card>
        {pins.length > 0 && (showsStops || jobs.data || jobs.error) && (
          <>
            <PinMap
              label={`Last known position and ${showsStops ? 'the day’s stops' : 'open jobs'}`}
              pins={pins}
              onOpen={(serial) => navigation.push('Meter', { serial })}
            />
            {!showsStops && places.length > 0 && <MapLegend pins={places} />}
          </>
        )}
        <LinkRow
          icon="person"
          tone={person && !person.dimmed ? 'good' : 'neutral'}
          title={person ? `Last known ${clock.ago(lastLocation.at)}${accuracy}` : 'No location yet'}
          text={
            person?.dimmed
              ? 'This is old. There is no tracking between actions.'
              : 'Taken when a job is started, installed or failed.'
          }
        />
      </Card>
    </Section>
  );
}

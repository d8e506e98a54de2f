import { useNavigation } from '@react-navigation/native';
import { OPEN_STATUSES, THRESHOLDS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { pinOf } from '@/components/map/geometry';
import PinMap from '@/components/map/PinMap';
import { distanceInWords } from '@/components/meters/distance';
import MapLegend from '@/components/meters/MapLegend';
import { Card, LinkRow, Pill, Row, Section } from '@/components/ui';
import { resources } from '@/stores/resources';

export default function Where({ installer: { uid, orgId, displayName, lastLocation } }) {
  const navigation = useNavigation();
  const clock = useClock();
  const jobs = useLive(resources.pins({ installerId: uid, mapOrgId: orgId, statuses: OPEN_STATUSES }));
  const stale = lastLocation && clock.now - Date.parse(lastLocation.at) > THRESHOLDS.staleLocationMs;
  const person = lastLocation && {
    ...lastLocation,
    id: uid,
    person: true,
    dimmed: stale,
    tone: stale ? 'neutral' : 'good',
    label: `${displayName}, last known position`,
  };
  const pins = [...(jobs.data?.items.map(pinOf) ?? []), ...(person ? [person] : [])];
  const accuracy = lastLocation?.accuracyM == null ? '' : `, ±${distanceInWords(lastLocation.accuracyM)}`;
  return (
    <Section title="Where">
      <Card>
        <LinkRow
          icon="navigate-outline"
          tone={lastLocation && !stale ? 'good' : 'neutral'}
          title={lastLocation ? `Last known ${clock.ago(lastLocation.at)}${accuracy}` : 'No location yet'}
          text={
            stale
              ? 'This is old. There is no tracking between actions.'
              : 'Taken when a job is started, installed or failed.'
          }
        />
        {pins.length > 0 && (jobs.data || jobs.error) && (
          <>
            <PinMap
              label="Last known position and open jobs"
              pins={pins}
              onOpen={(serial) => navigation.push('Meter', { serial })}
            />
            <Row wrap gap="xs">
              {person && <Pill icon="person" tone={person.tone} label="Last known" />}
              <MapLegend statuses={OPEN_STATUSES} />
            </Row>
          </>
        )}
      </Card>
    </Section>
  );
}

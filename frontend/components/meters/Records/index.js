import { wasSentLate } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import PinMap from '@/components/map/PinMap';
import { AppText, Card, Fact, Pill, Row, Section } from '@/components/ui';
import { distanceInWords } from '../distance';
import Flags from '../Flags';
import { ServerPhoto } from '../Photo';

const REVIEWS = {
  pending: { label: 'Pending verification', tone: 'review' },
  verified: { label: 'Verified', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'rework' },
};

function Record({ record, customer, withMap }) {
  const clock = useClock();
  const { lat, lng } = record;
  const pins = [
    { id: 'address', lat: customer.lat, lng: customer.lng, tone: 'info', label: 'Customer’s address' },
    { id: 'fix', lat, lng, tone: 'good', label: 'Where it was recorded', person: true },
  ];
  return (
    <Card>
      <Row>
        <Pill {...REVIEWS[record.reviewStatus]} />
      </Row>
      {!!record.reviewNote && <AppText>{record.reviewNote}</AppText>}
      <Flags flags={record.flags} />
      <Row wrap>
        {record.photoUrls.map((url, index) => (
          <ServerPhoto key={url} url={url} label={`Photo ${index + 1}`} />
        ))}
      </Row>
      <Fact label="Initial reading">{String(record.reading)}</Fact>
      <Fact label="Seal number">{record.sealNo}</Fact>
      <Fact label="Account number given">{record.accountNo}</Fact>
      {record.flags.includes('account_mismatch') && <Fact label="Account number on file">{customer.accountNo}</Fact>}
      <Fact label="GPS accuracy">±{distanceInWords(record.accuracyM)}</Fact>
      <Fact label="From the address">{distanceInWords(record.distanceM)}</Fact>
      <Fact label="Captured">{clock.when(record.capturedAt)}</Fact>
      <Fact label="Arrived">{wasSentLate(record.capturedAt, record.syncedAt) && clock.when(record.syncedAt)}</Fact>
      {withMap && (
        <>
          <PinMap label="Where the meter was installed" pins={pins} />
          <Row wrap gap="xs">
            {pins.map(({ id, tone, label }) => (
              <Pill key={id} tone={tone} label={label} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

/** A meter's installation records, the latest first. */
export default function Records({ meter: { installations, customer } }) {
  return [...installations].reverse().map((record, index) => (
    <Section key={record.id} title={index ? `Earlier attempt ${installations.length - index}` : 'Installation record'}>
      <Record record={record} customer={customer} withMap={!index} />
    </Section>
  ));
}

import { metresBetween, photosOnPhoneInWords, wasSentLate } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import PinMap from '@/components/map/PinMap';
import { AppText, Card, Fact, Pill, Row, Section } from '@/components/ui';
import { customerInWords } from '../detailWords';
import { distanceInWords } from '../distance';
import Flags from '../Flags';
import { ServerPhoto } from '../Photo';

const REVIEWS = {
  pending: { label: 'Pending verification', tone: 'review' },
  verified: { label: 'Verified', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'rework' },
};

function valueInWords({ original, ...record }, field) {
  const wasCorrected = original && original[field] !== record[field];
  return wasCorrected ? `${record[field]}, corrected from ${original[field]}` : String(record[field]);
}

/** The details that a record was judged against, where the job's are different now. */
function DetailsThen({ record, then, now }) {
  const moved = now?.lat != null && record.flags.includes('details_changed') && metresBetween(then, now) >= 1;
  const accountChanged = now && now.accountNo !== then.accountNo;
  return (
    <>
      {(accountChanged || record.flags.includes('account_mismatch')) && (
        <Fact label="Account number on file">
          {accountChanged ? `${then.accountNo} at the visit, now ${now.accountNo}` : then.accountNo}
        </Fact>
      )}
      {(!now || customerInWords(now) !== customerInWords(then)) && (
        <Fact label="Customer at the visit">{customerInWords(then)}</Fact>
      )}
      {moved && (
        <Fact label={`From the ${now.approximate ? 'approximate ' : ''}pin as it is now`}>
          {distanceInWords(metresBetween(record, now))}
        </Fact>
      )}
    </>
  );
}

function Record({ record, story, withMap }) {
  const clock = useClock();
  // A page that was saved for offline use by an earlier release has only the meter's customer.
  const { lat, lng, customer = story.customer, awaitedPhotos = [] } = record;
  const { approximate } = customer;
  const place = { lat: customer.lat, lng: customer.lng, approximate };
  const pins = [
    { ...place, id: 'address', tone: 'info', label: approximate ? 'Approximate pin' : 'Customer’s address' },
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
          <ServerPhoto key={url} url={url} isAwaited={awaitedPhotos.includes(index + 1)} label={`Photo ${index + 1}`} />
        ))}
      </Row>
      {awaitedPhotos.length > 0 && (
        <AppText kind="small" tone="warning">
          {photosOnPhoneInWords(awaitedPhotos.length)}
        </AppText>
      )}
      {record.verifiedWithoutOriginals && (
        <AppText kind="small" tone="warning">
          Verified from previews, before the full photos had arrived.
        </AppText>
      )}
      <Fact label="Initial reading">{valueInWords(record, 'reading')}</Fact>
      <Fact label="Seal number">{valueInWords(record, 'sealNo')}</Fact>
      <Fact label="Account number given">{valueInWords(record, 'accountNo')}</Fact>
      <DetailsThen record={record} then={customer} now={record.jobId === story.jobId ? story.customer : null} />
      <Fact label="GPS accuracy">±{distanceInWords(record.accuracyM)}</Fact>
      <Fact label={approximate ? 'From the approximate pin' : 'From the address'}>
        {distanceInWords(record.distanceM)}
      </Fact>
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
export default function Records({ meter }) {
  const { installations } = meter;
  return [...installations].reverse().map((record, index) => (
    <Section key={record.id} title={index ? `Earlier attempt ${installations.length - index}` : 'Installation record'}>
      <Record record={record} story={meter} withMap={!index} />
    </Section>
  ));
}

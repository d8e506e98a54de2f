import { FAILURE_REASONS, plural, THRESHOLDS } from '@rules';
import { AppText, Bar, Card, Column, Fact, Row } from '@/components/ui';

const SIDES = [
  { side: 'customer', title: 'Customer’s side', tone: 'neutral' },
  { side: 'ours', title: 'Our side', tone: 'danger' },
];

const reasonsOn = (record, side) => record.failureReasons.filter((reason) => reason.side === side);
const visitsIn = ({ installs, failures }) => installs + failures;

function shareOfVisits(record, side) {
  const count = reasonsOn(record, side).reduce((sum, reason) => sum + reason.count, 0);
  return `${Math.round((100 * count) / visitsIn(record))}%`;
}

/** Failed visits, with those that the installer could not have helped kept apart. */
export default function FailureReasons({ record, companyRecord }) {
  return (
    <Card>
      <AppText kind="strong">
        {record.failures ? `${record.failures} of ${plural(visitsIn(record), 'visit')} failed` : 'No failed visits'}
      </AppText>
      {SIDES.filter(({ side }) => reasonsOn(record, side).length).map(({ side, title, tone }) => (
        <Column key={side} gap="sm" role="group" aria-label={title}>
          <Row spread wrap>
            <AppText kind="label">{title}</AppText>
            {visitsIn(record) >= THRESHOLDS.leastSample && (
              <AppText kind="small" tone="quiet">
                {shareOfVisits(record, side)}
                {companyRecord && ` · company ${shareOfVisits(companyRecord, side)}`}
              </AppText>
            )}
          </Row>
          {reasonsOn(record, side).map(({ reason, count }) => (
            <Column key={reason} gap="xs">
              <Fact label={FAILURE_REASONS[reason].label}>{count}</Fact>
              <Bar parts={[{ count, tone }]} total={record.failures} />
            </Column>
          ))}
        </Column>
      ))}
    </Card>
  );
}

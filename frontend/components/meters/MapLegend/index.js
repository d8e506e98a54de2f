import { Row, StatusPill } from '@/components/ui';

export default function MapLegend({ statuses }) {
  return (
    <Row wrap gap="xs">
      {statuses.map((status) => (
        <StatusPill key={status} status={status} />
      ))}
    </Row>
  );
}

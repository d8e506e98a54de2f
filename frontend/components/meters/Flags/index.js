import { FLAG_LABELS } from '@rules';
import { Pill, Row } from '@/components/ui';

export default function Flags({ flags }) {
  if (!flags.length) return null;
  return (
    <Row wrap gap="xs">
      {flags.map((flag) => (
        <Pill key={flag} tone="warning" icon="flag" label={FLAG_LABELS[flag]} />
      ))}
    </Row>
  );
}

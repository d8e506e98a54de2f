import { Pill, Row } from '@/components/ui';

export default function AttentionPills({ reasons }) {
  if (!reasons.length) return null;
  return (
    <Row wrap gap="xs">
      {reasons.map(({ kind, urgent, text }) => (
        <Pill
          key={kind}
          label={text}
          tone={urgent ? 'danger' : 'warning'}
          icon={urgent ? 'alert-circle' : 'time-outline'}
        />
      ))}
    </Row>
  );
}

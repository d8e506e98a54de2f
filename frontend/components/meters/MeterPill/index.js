import { Pill, StatusPill } from '@/components/ui';

export default function MeterPill({ meter: { status, withdrawn } }) {
  return withdrawn ? <Pill icon="ban-outline" label="Withdrawn" /> : <StatusPill status={status} />;
}

import { useClock } from '@/components/hooks/useClock';
import { Pill, Row } from '@/components/ui';

export const handledInWords = ({ until }, clock) =>
  `Handled until ${clock.when(until).replace('Tomorrow', 'tomorrow')}`;

export function lookOf({ urgent, handled }) {
  if (handled) return { tone: 'neutral', icon: 'checkmark-circle-outline' };
  return urgent ? { tone: 'danger', icon: 'alert-circle' } : { tone: 'warning', icon: 'warning' };
}

/** What a row says of its reasons: the pressing ones, or else that the first is handled. */
export function flagsOf(reasons, clock) {
  const pressing = reasons.filter(({ handled }) => !handled);
  return (pressing.length ? pressing : reasons.slice(0, 1)).map((reason) => ({
    ...lookOf(reason),
    label: reason.handled ? handledInWords(reason.handled, clock) : reason.text,
  }));
}

export default function AttentionPills({ reasons }) {
  const flags = flagsOf(reasons, useClock());
  if (!flags.length) return null;
  return (
    <Row wrap gap="xs">
      {flags.map((flag) => (
        <Pill key={flag.label} {...flag} />
      ))}
    </Row>
  );
}

import { useState } from 'react';
import { daysEnding, fields, shiftDay } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { Chips, DateField } from '@/components/ui';

const DAYS_OFFERED = 7;

/** The value while "Another day" is chosen, and its date is not yet whole. */
export const UNFINISHED_DAY = '';

/** A day of the coming week in one tap, or any other. `before` and `after` are further choices, such as none. */
export default function DayChoice({ label, before = [], after = [], value, onChange }) {
  const clock = useClock();
  const [typed, setTyped] = useState();
  const week = daysEnding(shiftDay(clock.today, DAYS_OFFERED - 1), DAYS_OFFERED);
  const isOther = typed !== undefined || (typeof value === 'string' && !week.includes(value));
  const options = [
    ...before,
    ...week.map((day) => ({ value: day, label: clock.dayName(day) })),
    { value: UNFINISHED_DAY, label: 'Another day' },
    ...after,
  ];

  function choose(day) {
    setTyped(undefined);
    onChange(day);
  }

  function type(day) {
    setTyped(day);
    onChange(fields.day.safeParse(day).data ?? UNFINISHED_DAY);
  }

  return (
    <>
      <Chips label={label} options={options} value={isOther ? UNFINISHED_DAY : value} onChange={choose} />
      {isOther && <DateField label="Date" value={typed ?? value} onChange={type} />}
    </>
  );
}

/** The day for jobs that are being assigned. Undefined leaves their dates as they are. */
export function AssignmentDay({ meters, ...choice }) {
  const label = meters.some(({ plannedDate }) => plannedDate) ? 'As planned' : 'No date';
  return <DayChoice label="Day of the visit" before={[{ value: undefined, label }]} {...choice} />;
}

import { useState } from 'react';
import { daysEnding, fields, shiftDay } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { Chips, Column, DateField, IconButton, Row } from '@/components/ui';

const DAYS_OFFERED = 7;

/** The value while "Another day" is chosen, and its date is not yet whole. */
export const UNFINISHED_DAY = '';

/** A day of the coming week in one tap, or any other. `before` are further choices, such as none. */
export default function DayChoice({ label, before = [], value, onChange }) {
  const clock = useClock();
  const [typed, setTyped] = useState();
  const week = daysEnding(shiftDay(clock.today, DAYS_OFFERED - 1), DAYS_OFFERED);
  const isOther = typed !== undefined || (typeof value === 'string' && !week.includes(value));
  const options = [...before, ...week.map((day) => ({ value: day, label: clock.dayName(day) }))];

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
      <Row gap="xs">
        <Column grow>
          <Chips label={label} options={options} value={value} onChange={choose} />
        </Column>
        {!isOther && (
          <IconButton label="Another day" icon="calendar-outline" tone="good" onPress={() => choose(UNFINISHED_DAY)} />
        )}
      </Row>
      {isOther && <DateField label="Date" value={typed === undefined ? value : typed} onChange={type} />}
    </>
  );
}

/** The day for jobs that are being assigned. Undefined leaves their dates as they are. */
export function AssignmentDay({ meters, ...choice }) {
  const label = meters.some(({ plannedDate }) => plannedDate) ? 'As planned' : 'No date';
  return <DayChoice label="Day of the visit" before={[{ value: undefined, label }]} {...choice} />;
}

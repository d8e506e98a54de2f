import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import AppText from '../AppText';
import { IconButton } from '../Button';
import { FieldFrame } from '../Field';
import Tappable from '../Tappable';
import Calendar from './Calendar';

/** A plain date, `2027-01-31`, or null. */
export default function DateField({ label, value, onChange, error }) {
  const [open, setOpen] = useState(false);
  const clear = !!value && <IconButton label={`Clear ${label}`} icon="close" onPress={() => onChange(null)} />;

  function onDone(date) {
    setOpen(false);
    if (date) onChange(format(date, 'yyyy-MM-dd'));
  }

  return (
    <>
      <FieldFrame label={label} icon="calendar-outline" error={error} trailing={clear}>
        <Tappable aria-label={label} onPress={() => setOpen(!open)}>
          <AppText tone={value ? undefined : 'quiet'}>
            {value ? format(parseISO(value), 'EEE d MMM yyyy') : 'Choose a date'}
          </AppText>
        </Tappable>
      </FieldFrame>
      {open && <Calendar initial={value ? parseISO(value) : new Date()} onDone={onDone} />}
    </>
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button } from '../Button';

/** iOS reports turning the month as a change, and nothing for the day already marked, so a button makes the choice. */
export default function Calendar({ initial, onDone }) {
  const [date, setDate] = useState(initial);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        value={date}
        onChange={(event, marked) => setDate(marked)}
      />
      <Button harmless kind="plain" label="Use this date" onPress={() => onDone(date)} />
    </>
  );
}

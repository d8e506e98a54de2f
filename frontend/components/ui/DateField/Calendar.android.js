import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system's dialog once. The library's component would open it again at every redraw. */
export default function Calendar({ initial, onDone }) {
  const done = useEffectEvent(({ type }, date) => onDone(type === 'set' ? date : null));
  const open = useEffectEvent((onChange) => DateTimePickerAndroid.open({ mode: 'date', value: initial, onChange }));
  useEffect(() => {
    open((event, date) => done(event, date));
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

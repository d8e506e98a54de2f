import { useState } from 'react';
import AppText from '../AppText';
import Motion from '../Motion';
import styles from './styles';

/** A number that pulses when it changes. */
export default function Figure({ value, kind = 'figure', tone }) {
  const [seen, setSeen] = useState({ value, changed: false });
  if (value !== seen.value) setSeen({ value, changed: true });
  const text = (
    <AppText kind={kind} tone={tone}>
      {value.toLocaleString('en')}
    </AppText>
  );
  if (!seen.changed) return text;
  return (
    <Motion name="pulse" key={value} style={styles.pulsing}>
      {text}
    </Motion>
  );
}

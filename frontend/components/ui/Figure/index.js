import { useState } from 'react';
import Animated from 'react-native-reanimated';
import AppText from '../AppText';
import { useMotion } from '../motion';
import styles from './styles';

/** A number that pulses when it changes. */
export default function Figure({ value, kind = 'figure', tone }) {
  const pulse = useMotion('pulse');
  const [seen, setSeen] = useState({ value, changed: false });
  if (value !== seen.value) setSeen({ value, changed: true });
  const text = (
    <AppText kind={kind} tone={tone}>
      {value.toLocaleString('en')}
    </AppText>
  );
  if (!seen.changed) return text;
  return (
    <Animated.View key={value} style={[styles.pulsing, pulse]}>
      {text}
    </Animated.View>
  );
}

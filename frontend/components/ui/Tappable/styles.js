import { StyleSheet } from 'react-native';
import { measures } from '@/styles/tokens';

export default StyleSheet.create({
  target: { minHeight: measures.target, minWidth: measures.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  waiting: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});

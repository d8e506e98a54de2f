import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  stacked: { gap: gaps.ms },
  beside: { flexDirection: 'row', gap: gaps.md },
});

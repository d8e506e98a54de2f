import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  target: { minWidth: 36, minHeight: 36, alignItems: 'center', justifyContent: 'center' },
  list: { padding: gaps.ms, gap: gaps.sm },
});

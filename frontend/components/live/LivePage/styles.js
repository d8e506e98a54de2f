import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: gaps.md, paddingBottom: gaps.lg, gap: gaps.ms },
});

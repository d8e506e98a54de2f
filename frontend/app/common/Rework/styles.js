import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/styles/tokens';

export default StyleSheet.create({
  card: { padding: gaps.ms, gap: gaps.sm, borderRadius: corners.md },
  story: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/styles/tokens';

export default StyleSheet.create({
  card: { gap: gaps.sm, borderRadius: corners.md },
  distance: { flexShrink: 0 },
  dates: { rowGap: 0 },
});

import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: gaps.md, paddingBottom: gaps.sm },
  row: { paddingBottom: gaps.sm },
  highlight: { bottom: gaps.sm },
});

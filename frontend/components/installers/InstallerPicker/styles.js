import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/styles/tokens';

export default StyleSheet.create({
  candidate: { padding: gaps.ms, borderRadius: corners.md },
  tools: { paddingHorizontal: gaps.md, paddingBottom: gaps.xs },
  headline: { rowGap: 0 },
});

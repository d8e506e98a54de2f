import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/styles/tokens';

export default StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: corners.md },
  body: { padding: gaps.ms, gap: gaps.sm },
  fine: { fontSize: 12 },
  counts: { rowGap: 0 },
  resend: { padding: gaps.ms, paddingTop: 0 },
});

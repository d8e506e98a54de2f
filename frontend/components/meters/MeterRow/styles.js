import { StyleSheet } from 'react-native';
import { corners, gaps, measures } from '@/styles/tokens';

export default StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0, borderRadius: corners.md },
  checkbox: { alignItems: 'center' },
  noCheckbox: { width: measures.target },
  body: { flex: 1, paddingVertical: gaps.ms, paddingRight: gaps.ms },
  indented: { paddingLeft: gaps.md },
  heading: { paddingLeft: measures.target, paddingRight: gaps.ms, paddingTop: gaps.sm },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
});

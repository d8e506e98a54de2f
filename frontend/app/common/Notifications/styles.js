import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  card: { padding: 0, gap: 0 },
  deskCard: { flexDirection: 'row', alignItems: 'center' },
  inRun: { marginLeft: gaps.md },
  line: { flexGrow: 1, flexShrink: 1, padding: gaps.ms },
  remedy: { padding: gaps.ms, paddingTop: 0 },
  deskRemedy: { paddingRight: gaps.ms },
});

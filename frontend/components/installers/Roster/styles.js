import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 400 },
  main: { flex: 1, minWidth: 0 },
  tools: { paddingHorizontal: gaps.md, paddingBottom: gaps.sm },
});

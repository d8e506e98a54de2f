import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: gaps.sm },
  half: { flexDirection: 'row', flexGrow: 1, flexBasis: 210 },
  count: { flex: 1, alignItems: 'center' },
});

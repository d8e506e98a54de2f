import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: gaps.sm },
  half: { flexDirection: 'row', flexGrow: 1, flexBasis: 210 },
  // The word is read first, as in its label.
  count: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center' },
});

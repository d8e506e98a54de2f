import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.sm },
  tile: { flexGrow: 1, flexBasis: '45%', paddingVertical: gaps.ms },
  fourAcross: { flexBasis: '22%' },
  content: { rowGap: gaps.xs },
  words: { maxWidth: '100%' },
});

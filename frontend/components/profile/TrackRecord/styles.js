import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  comparison: { rowGap: gaps.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
  headline: { alignItems: 'baseline', rowGap: 0 },
});

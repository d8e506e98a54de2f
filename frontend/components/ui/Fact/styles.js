import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  fact: { rowGap: 0, columnGap: gaps.md },
});

import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  frame: { height: 180, overflow: 'hidden' },
  // The library leaves a wide margin for its axis.
  chart: { marginLeft: -gaps.lg },
});

import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  tools: { gap: 0, marginHorizontal: -gaps.ms },
});

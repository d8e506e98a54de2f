import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  remedies: { paddingLeft: 36 + gaps.ms },
});

import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  heading: { paddingHorizontal: gaps.xs, paddingTop: gaps.sm },
});

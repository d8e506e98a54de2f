import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  heading: { paddingHorizontal: gaps.xs, paddingTop: gaps.sm },
  // A button is taller than the label, and must not push the section down.
  withAction: { paddingTop: 0, marginBottom: -gaps.xs },
});

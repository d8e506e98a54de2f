import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/styles/tokens';

export default StyleSheet.create({
  scopes: { paddingHorizontal: gaps.md },
  job: { paddingVertical: gaps.sm, paddingHorizontal: gaps.ms, borderRadius: corners.md },
});

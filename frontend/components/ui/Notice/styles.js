import { StyleSheet } from 'react-native';
import { corners, gaps } from '@/styles/tokens';

export default StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: corners.md, padding: gaps.ms },
});

import { StyleSheet } from 'react-native';
import { corners } from '@/styles/tokens';

export default StyleSheet.create({
  chip: { width: 36, height: 36, borderRadius: corners.sm, alignItems: 'center', justifyContent: 'center' },
});

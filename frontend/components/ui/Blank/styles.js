import { StyleSheet } from 'react-native';
import { gaps } from '@/styles/tokens';

export default StyleSheet.create({
  blank: { alignItems: 'center', padding: gaps.xl },
});

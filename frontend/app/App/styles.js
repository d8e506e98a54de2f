import { StyleSheet } from 'react-native';
import { palette } from '@/styles/tokens';

export default StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.page },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

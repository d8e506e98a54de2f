import { StyleSheet } from 'react-native';
import { palette } from '@/styles/tokens';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  divider: { height: 1, backgroundColor: palette.hairline },
});

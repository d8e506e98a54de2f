import { StyleSheet } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';

export default StyleSheet.create({
  frame: {
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    overflow: 'hidden',
    zIndex: 0,
  },
  inset: { height: 240 },
  fill: { flex: 1, margin: gaps.md, marginTop: 0 },
});

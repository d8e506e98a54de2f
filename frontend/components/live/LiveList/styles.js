import { StyleSheet } from 'react-native';
import { corners, gaps, palette, tones } from '@/styles/tokens';

export default StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: gaps.md, paddingBottom: gaps.sm },
  row: { paddingBottom: gaps.sm },
  highlight: {
    ...StyleSheet.absoluteFillObject,
    bottom: gaps.sm,
    opacity: 0,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.emerald,
    backgroundColor: tones.good.wash,
    pointerEvents: 'none',
  },
});

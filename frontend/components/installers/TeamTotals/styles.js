import { StyleSheet } from 'react-native';
import { cardSurface, corners, gaps, tones } from '@/styles/tokens';

export default StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  fill: { flexGrow: 1 },
  total: {
    ...cardSurface,
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: gaps.ms,
    paddingVertical: 6,
    borderRadius: corners.md,
  },
  even: { width: 64 },
  chosen: { backgroundColor: tones.good.wash, borderColor: tones.good.edge, borderTopColor: tones.good.edge },
});

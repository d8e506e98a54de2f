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
  showAll: {
    position: 'absolute',
    top: gaps.sm,
    right: gaps.sm,
    // Above Leaflet's panes and controls.
    zIndex: 1001,
    borderRadius: corners.md,
    backgroundColor: palette.raised,
  },
  inset: { height: 240 },
  fill: { flex: 1, margin: gaps.md, marginTop: 0 },
});

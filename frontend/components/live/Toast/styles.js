import { StyleSheet } from 'react-native';
import { corners, floating, gaps, measures, palette } from '@/styles/tokens';

export default StyleSheet.create({
  // Clear of the back button, so that a notice never takes a tap meant for it.
  lane: {
    position: 'absolute',
    left: measures.target + gaps.sm,
    right: gaps.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    padding: gaps.xs,
    paddingLeft: gaps.ms,
    borderWidth: 1,
    borderRadius: corners.md,
    backgroundColor: palette.card,
  },
  message: { flex: 1 },
});

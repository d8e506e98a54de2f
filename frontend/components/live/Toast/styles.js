import { StyleSheet } from 'react-native';
import { corners, floating, gaps, palette } from '@/styles/tokens';

export default StyleSheet.create({
  lane: {
    position: 'absolute',
    top: 0,
    left: gaps.sm,
    right: gaps.sm,
    gap: gaps.xs,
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
  message: { flex: 1, paddingVertical: gaps.xs },
});

import { StyleSheet } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';

export default StyleSheet.create({
  badge: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: gaps.xs,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hollow: { width: 28, height: 28, borderWidth: 4, borderRadius: corners.round },
  count: { color: palette.onBright },
  list: { padding: gaps.ms, gap: gaps.sm },
});

import { StyleSheet } from 'react-native';
import { cardSurface, corners, gaps, palette } from '@/styles/tokens';

export default StyleSheet.create({
  card: { ...cardSurface, borderRadius: corners.lg - gaps.xs, padding: gaps.md, gap: gaps.ms, overflow: 'hidden' },
  selected: { borderColor: palette.emerald, borderTopColor: palette.emerald },
});

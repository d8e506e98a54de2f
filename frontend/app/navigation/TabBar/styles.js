import { StyleSheet } from 'react-native';
import { cardSurface, corners, floating, gaps, palette, tones, typefaces } from '@/styles/tokens';

export default StyleSheet.create({
  barPlace: { paddingHorizontal: gaps.sm, paddingTop: gaps.xs, alignItems: 'center', backgroundColor: palette.page },
  railPlace: { padding: gaps.md, paddingRight: 0, backgroundColor: palette.page },
  tabs: { ...cardSurface, ...floating, backgroundColor: palette.raised },
  bar: { flexDirection: 'row', width: '100%', maxWidth: 520, paddingHorizontal: gaps.sm, borderRadius: 32 },
  rail: { flex: 1, width: 180, padding: gaps.sm, gap: gaps.xs, borderRadius: corners.lg },
  barTab: { flexGrow: 1, flexShrink: 1, height: 62, alignItems: 'center', gap: 2 },
  barLabel: { fontSize: 11 },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gaps.md,
    paddingHorizontal: gaps.ms,
    borderRadius: corners.md,
  },
  selected: { backgroundColor: tones.good.wash },
  barBadge: { top: 5, left: '52%' },
  railBadge: { top: 5, left: 24 },
  badge: {
    position: 'absolute',
    minWidth: 18,
    paddingHorizontal: gaps.xs,
    paddingVertical: 2,
    borderRadius: corners.sm,
    overflow: 'hidden',
    backgroundColor: tones.warning.solid,
    color: palette.onBright,
    fontFamily: typefaces.heavy,
    fontSize: 11,
    textAlign: 'center',
  },
});

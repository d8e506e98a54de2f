import { StyleSheet } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';

const NODE = 26;

export default StyleSheet.create({
  controls: { gap: 0, flexShrink: 1 },
  figure: { alignItems: 'baseline' },
  entry: { flexDirection: 'row', justifyContent: 'flex-start', gap: gaps.ms },
  rail: { width: NODE, alignItems: 'center' },
  node: {
    width: NODE,
    height: NODE,
    borderRadius: corners.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onSolid: { color: palette.onBright },
  line: { flex: 1, width: 2, backgroundColor: palette.track },
  words: { flex: 1, minWidth: 0, gap: 2, paddingTop: gaps.xs },
  beforeAnother: { paddingBottom: gaps.ms },
  headline: { rowGap: 0 },
  gap: {
    marginBottom: gaps.ms,
    paddingHorizontal: gaps.sm,
    paddingVertical: 2,
    borderRadius: corners.sm,
    backgroundColor: palette.raised,
  },
});

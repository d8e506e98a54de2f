import { StyleSheet } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';

export default StyleSheet.create({
  entry: { flexDirection: 'row', gap: gaps.ms, flexGrow: 1 },
  rail: { alignItems: 'center' },
  node: {
    width: 16,
    height: 16,
    marginTop: 1,
    borderRadius: corners.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  core: { width: 6, height: 6, borderRadius: corners.round },
  line: { flex: 1, width: 2, marginVertical: gaps.xs, backgroundColor: palette.hairline },
  headline: { rowGap: 0 },
  words: { paddingBottom: gaps.md },
});

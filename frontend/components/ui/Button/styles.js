import { StyleSheet } from 'react-native';
import { corners, gaps, measures, palette, tones } from '@/styles/tokens';

export default StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: corners.md,
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.sm,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  content: { justifyContent: 'center' },
  small: { minHeight: measures.target, paddingHorizontal: gaps.ms },
  grow: { flexGrow: 1 },
  main: { backgroundColor: palette.emerald },
  plain: { backgroundColor: palette.hairline, borderWidth: 1, borderColor: palette.topEdge },
  quiet: { paddingHorizontal: gaps.sm },
  danger: { backgroundColor: tones.danger.wash, borderWidth: 1, borderColor: tones.danger.edge },
  iconButton: { alignItems: 'center' },
});

import { StyleSheet } from 'react-native';
import { cardSurface, corners, gaps, palette } from '@/styles/tokens';

export default StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    ...cardSurface,
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: palette.raised,
    borderTopLeftRadius: corners.lg,
    borderTopRightRadius: corners.lg,
  },
  dialog: { borderRadius: corners.lg, marginBottom: gaps.lg },
  fixed: { height: 640 },
  heading: { paddingLeft: gaps.md, paddingRight: gaps.sm, paddingVertical: gaps.ms },
  body: { paddingHorizontal: gaps.md, gap: gaps.md },
  footer: { paddingHorizontal: gaps.md, paddingTop: gaps.md },
});

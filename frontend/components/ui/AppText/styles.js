import { StyleSheet } from 'react-native';
import { palette, typefaces } from '@/styles/tokens';

export default StyleSheet.create({
  base: { color: palette.ink, fontFamily: typefaces.regular, flexShrink: 1 },
  title: { fontFamily: typefaces.heavy, fontSize: 24, letterSpacing: -0.5 },
  figure: { fontFamily: typefaces.heavy, fontSize: 28, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: typefaces.heavy, fontSize: 18 },
  strong: { fontFamily: typefaces.strong, fontSize: 16 },
  body: { fontSize: 16 },
  small: { fontSize: 14 },
  smallStrong: { fontFamily: typefaces.strong, fontSize: 14 },
  tag: { fontFamily: typefaces.strong, fontSize: 12 },
  label: {
    fontFamily: typefaces.strong,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: palette.quietInk,
  },
  quiet: { color: palette.quietInk },
  centred: { textAlign: 'center' },
});

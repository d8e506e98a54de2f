import { StyleSheet } from 'react-native';
import { gaps, measures, palette } from '@/styles/tokens';

export default StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: measures.column },
  wide: { maxWidth: measures.wide },
  header: { paddingHorizontal: gaps.md, paddingTop: gaps.md, paddingBottom: gaps.xs },
  withBack: { paddingLeft: gaps.xs },
  titles: { rowGap: gaps.xs },
  words: { maxWidth: '100%', gap: 2 },
  subtitle: { maxWidth: 220 },
  toolbar: { paddingHorizontal: gaps.md, paddingTop: gaps.xs, paddingBottom: gaps.sm },
  body: { flex: 1 },
  footer: { padding: gaps.md, paddingVertical: gaps.ms, borderTopWidth: 1, borderColor: palette.hairline },
});

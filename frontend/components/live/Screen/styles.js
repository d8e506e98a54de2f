import { StyleSheet } from 'react-native';
import { gaps, measures, palette } from '@/styles/tokens';

export default StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: measures.column },
  wide: { maxWidth: measures.wide },
  header: { paddingHorizontal: gaps.md, paddingTop: gaps.md, paddingBottom: gaps.sm },
  withBack: { paddingLeft: gaps.xs },
  titles: { rowGap: gaps.xs },
  words: { flexGrow: 1, flexBasis: 130, gap: 2 },
  toolbar: { paddingHorizontal: gaps.md, paddingVertical: gaps.xs },
  body: { flex: 1 },
  footer: { padding: gaps.md, paddingVertical: gaps.ms, borderTopWidth: 1, borderColor: palette.hairline },
});

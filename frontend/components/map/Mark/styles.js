import { StyleSheet } from 'react-native';
import { corners, gaps, palette, tones } from '@/styles/tokens';

const centredRow = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' };
const outlined = { borderWidth: 2, borderColor: palette.page, borderRadius: corners.round };

export default StyleSheet.create({
  centred: { alignItems: 'center' },
  dot: { ...centredRow, ...outlined, minWidth: 18, height: 18 },
  large: { minWidth: 24, height: 24 },
  numbered: { borderRadius: 7, paddingHorizontal: 3 },
  // Android cuts off whatever lies outside a marker's own view.
  aroundCrowd: { padding: gaps.sm },
  crowd: { minWidth: 34, height: 34, paddingHorizontal: gaps.xs },
  troubled: { borderWidth: 3, borderColor: tones.danger.solid },
  sign: { minWidth: 20, height: 20, borderWidth: 1, borderColor: tones.danger.solid, backgroundColor: palette.page },
  onCorner: { position: 'absolute', top: 0, right: 0 },
  flag: { ...centredRow, ...outlined, gap: 3, minWidth: 24, maxWidth: 160, height: 24, paddingHorizontal: 5 },
  dimmed: { borderWidth: 1, borderColor: palette.outline },
  stem: { width: 2, height: 14 },
});

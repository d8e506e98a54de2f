import { StyleSheet } from 'react-native';
import { cardSurface, corners, tones } from '@/styles/tokens';

export default StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  chip: { ...cardSurface, paddingHorizontal: 14, paddingVertical: 9, borderRadius: corners.round },
  chosen: { backgroundColor: tones.good.wash, borderColor: tones.good.edge, borderTopColor: tones.good.edge },
});

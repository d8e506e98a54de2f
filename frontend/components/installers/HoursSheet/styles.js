import { StyleSheet } from 'react-native';
import { cardSurface, corners, tones } from '@/styles/tokens';

export default StyleSheet.create({
  // A week fits across the narrowest phone.
  day: { ...cardSurface, flexGrow: 1, minWidth: 40, minHeight: 56, alignItems: 'center', borderRadius: corners.sm },
  chosen: { backgroundColor: tones.good.wash, borderColor: tones.good.edge, borderTopColor: tones.good.edge },
});

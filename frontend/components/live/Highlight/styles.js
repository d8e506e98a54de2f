import { StyleSheet } from 'react-native';
import { corners, palette, tones } from '@/styles/tokens';

export default StyleSheet.create({
  glow: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.emerald,
    backgroundColor: tones.good.wash,
    pointerEvents: 'none',
  },
});

import { StyleSheet } from 'react-native';
import { corners, palette, tones } from '@/styles/tokens';

export default StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.neutral.wash,
  },
  large: { width: 56, height: 56 },
  online: { backgroundColor: tones.good.wash },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: palette.raised,
    backgroundColor: palette.emerald,
  },
});

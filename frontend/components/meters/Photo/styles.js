import { StyleSheet } from 'react-native';
import { corners, palette } from '@/styles/tokens';

export default StyleSheet.create({
  thumbnail: {
    width: 92,
    height: 112,
    borderRadius: corners.sm,
    backgroundColor: palette.raised,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  large: { width: 140, height: 184 },
  image: { flex: 1 },
});

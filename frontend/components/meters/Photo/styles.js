import { StyleSheet } from 'react-native';
import { corners, gaps, palette } from '@/styles/tokens';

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
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: gaps.xs, backgroundColor: palette.scrim },
});

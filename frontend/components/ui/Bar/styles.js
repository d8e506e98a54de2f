import { StyleSheet } from 'react-native';
import { corners, palette } from '@/styles/tokens';

export default StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: corners.round,
    backgroundColor: palette.track,
    overflow: 'hidden',
  },
});

import { StyleSheet } from 'react-native';
import { corners } from '@/styles/tokens';

export default StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: corners.md,
    maxWidth: '100%',
  },
  dot: { width: 7, height: 7, borderRadius: corners.round },
});

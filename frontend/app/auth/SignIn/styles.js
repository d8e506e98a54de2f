import { StyleSheet } from 'react-native';
import { corners, gaps, tones } from '@/styles/tokens';

export default StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: gaps.md },
  column: { width: '100%', maxWidth: 440 },
  brand: { alignItems: 'center' },
  mark: {
    width: 88,
    height: 88,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 4px 32px ${tones.good.edge}`,
  },
});

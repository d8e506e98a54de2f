import { useWindowDimensions } from 'react-native';
import { measures } from '@/styles/tokens';

export const useIsDesk = () => useWindowDimensions().width >= measures.desk;

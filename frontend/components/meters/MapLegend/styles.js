import { StyleSheet } from 'react-native';

export default StyleSheet.create({ legend: { flexShrink: 1, rowGap: 2 } });

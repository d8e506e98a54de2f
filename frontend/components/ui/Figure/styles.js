import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  pulsing: { transformOrigin: 'left center' },
});

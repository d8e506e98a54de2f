import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  actions: { flexGrow: 1 },
});

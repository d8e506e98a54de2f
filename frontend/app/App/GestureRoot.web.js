// A browser has no navigation gestures.
export { View as default } from 'react-native';

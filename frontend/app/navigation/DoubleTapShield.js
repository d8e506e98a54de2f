import { StyleSheet, View } from 'react-native';
import { useDoubleTapWindow } from '@/components/hooks/useSeen';

/** Takes the second half of a double tap whose first half closed a sheet or screen. */
export default function DoubleTapShield() {
  return useDoubleTapWindow() && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}

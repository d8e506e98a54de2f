import { Pressable } from 'react-native';
import styles from './styles';

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is. While `waiting` it takes no taps. */
export default function Tappable({ style, disabled, waiting, onPress, ...props }) {
  const looks = [waiting && styles.waiting, disabled && styles.disabled];
  return (
    <Pressable
      role="button"
      disabled={disabled || waiting}
      // A phone would finish a press that began before the control changed.
      onPress={waiting ? undefined : onPress}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, ...looks]}
    />
  );
}

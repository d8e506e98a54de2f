import { Pressable } from 'react-native';
import styles from './styles';

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is. */
export default function Tappable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

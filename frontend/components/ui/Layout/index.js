import { View } from 'react-native';
import { gaps } from '@/styles/tokens';
import styles from './styles';

/** Children from top to bottom. `gap` is a name from `gaps`; `grow` takes the room that is left. */
export function Column({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[{ gap: gaps[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side. `spread` pushes them apart; `wrap` lets large text move them to a new line. */
export function Row({ gap = 'sm', grow, spread, wrap, top, style, ...props }) {
  const options = [grow && styles.grow, spread && styles.spread, wrap && styles.wrap, top && styles.top];
  return <View {...props} style={[styles.row, { gap: gaps[gap] }, ...options, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

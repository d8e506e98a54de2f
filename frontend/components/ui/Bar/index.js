import { View } from 'react-native';
import { tones } from '@/styles/tokens';
import styles from './styles';

/** Shares of a whole, side by side. `parts` are `{ count, tone }`. The figures always stand beside it in words. */
export default function Bar({ parts, total }) {
  return (
    <View style={styles.track} aria-hidden>
      {parts.map(({ count, tone }) => (
        <View
          key={tone}
          style={{ width: `${total ? (100 * count) / total : 0}%`, backgroundColor: tones[tone].solid }}
        />
      ))}
    </View>
  );
}

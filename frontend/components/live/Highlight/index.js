import { Motion } from '@/components/ui';
import styles from './styles';

/** The fading glow over a row that `useChangedRows` has given a stamp. */
export default function Highlight({ stamp, style }) {
  return (
    stamp !== undefined && <Motion key={stamp} name="fadeAway" testID="changed-row" style={[styles.glow, style]} />
  );
}

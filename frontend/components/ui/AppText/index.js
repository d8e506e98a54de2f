import { Text } from 'react-native';
import { tones } from '@/styles/tokens';
import styles from './styles';

/** `tone` is a name from `tones`, or `quiet`. */
export default function AppText({ kind = 'body', tone, centred, style, ...props }) {
  const colour = tone === 'quiet' ? styles.quiet : tone && { color: tones[tone].ink };
  return <Text {...props} style={[styles.base, styles[kind], colour, centred && styles.centred, style]} />;
}

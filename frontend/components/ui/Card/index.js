import { View } from 'react-native';
import Tappable from '../Tappable';
import styles from './styles';

export default function Card({ onPress, selected, style, ...props }) {
  const Surface = onPress ? Tappable : View;
  return <Surface {...props} onPress={onPress} style={[styles.card, selected && styles.selected, style]} />;
}

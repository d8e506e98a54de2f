import { View } from 'react-native';
import { tones } from '@/styles/tokens';
import Icon from '../Icon';
import styles from './styles';

export default function IconChip({ name, tone = 'good' }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].wash }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

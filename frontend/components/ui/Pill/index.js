import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { STATUS_LABELS } from '@rules';
import { statusLooks, tones } from '@/styles/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import { useMotion } from '../motion';
import styles from './styles';

/** A dot and a word, so that colour never stands alone. */
export function Pill({ label, tone = 'neutral', icon, breathing, ...props }) {
  const breathe = useMotion('breathe');
  const dot = [styles.dot, { backgroundColor: tones[tone].ink }];
  return (
    <View {...props} style={[styles.pill, { backgroundColor: tones[tone].wash }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      {!icon && (breathing ? <Animated.View style={[dot, breathe]} /> : <View style={dot} />)}
      <AppText kind="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusPill({ status }) {
  return <Pill label={STATUS_LABELS[status]} tone={statusLooks[status].tone} />;
}

import { View } from 'react-native';
import { STATUS_LABELS } from '@rules';
import { statusLooks, tones } from '@/styles/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Motion from '../Motion';
import styles from './styles';

/** A dot and a word, so that colour never stands alone. */
export function Pill({ label, tone = 'neutral', icon, breathing, ...props }) {
  const dot = [styles.dot, { backgroundColor: tones[tone].ink }];
  return (
    <View {...props} style={[styles.pill, { backgroundColor: tones[tone].wash }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      {!icon && (breathing ? <Motion name="breathe" style={dot} /> : <View style={dot} />)}
      <AppText kind="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusPill({ status }) {
  return <Pill label={STATUS_LABELS[status]} tone={statusLooks[status].tone} />;
}

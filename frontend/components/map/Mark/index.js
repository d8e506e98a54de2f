import { View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { palette, tones } from '@/styles/tokens';
import styles from './styles';

const Words = ({ color = palette.onBright, children }) => (
  <AppText kind="tag" allowFontScaling={false} numberOfLines={1} style={{ color }}>
    {children}
  </AppText>
);

/** It stands on a stem, so that it leaves in sight the job at which the position was taken. */
function Flag({ tone, dimmed, caption }) {
  const [ground, ink] = dimmed ? [palette.card, tones[tone].ink] : [tones[tone].ink, palette.onBright];
  return (
    <View style={styles.centred}>
      <View style={[styles.flag, { backgroundColor: ground }, dimmed && styles.dimmed]}>
        <Icon name="person" size={12} color={ink} />
        {!!caption && <Words color={ink}>{caption}</Words>}
      </View>
      {!!caption && <View style={[styles.stem, { backgroundColor: tones[tone].ink }]} />}
    </View>
  );
}

function Crowd({ tone, count, trouble }) {
  return (
    <View style={styles.aroundCrowd}>
      <View style={[styles.dot, styles.crowd, { backgroundColor: tones[tone].ink }, trouble > 0 && styles.troubled]}>
        <Words>{count}</Words>
      </View>
      {trouble > 0 && <TroubleSign style={styles.onCorner} />}
    </View>
  );
}

export function TroubleSign({ style }) {
  return (
    <View testID="trouble" style={[styles.dot, styles.sign, style]}>
      <Icon name="warning" size={12} color={tones.danger.ink} />
    </View>
  );
}

function Place({ tone, icon, number, approximate }) {
  const { solid, ink } = tones[tone];
  const colours = approximate
    ? { backgroundColor: palette.page, borderColor: solid, borderWidth: 3 }
    : { backgroundColor: number ? ink : solid };
  const color = approximate ? ink : palette.onBright;
  return (
    <View
      testID={approximate ? 'hollow-mark' : 'solid-mark'}
      style={[styles.dot, Boolean(icon || number) && styles.large, Boolean(number) && styles.numbered, colours]}
    >
      {!!number && <Words color={color}>{number}</Words>}
      {icon && <Icon name={icon} size={14} color={color} />}
    </View>
  );
}

/** What a pin or a cluster looks like, on the phone's map, the browser's and in the legend. */
export default function Mark({ mark }) {
  if (mark.person) return <Flag {...mark} />;
  return mark.count && !mark.number ? <Crowd {...mark} /> : <Place {...mark} />;
}

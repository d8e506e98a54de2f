import { View } from 'react-native';
import { tones } from '@/styles/tokens';
import AppText from '../AppText';
import { Column, Row } from '../Layout';
import Tappable from '../Tappable';
import styles from './styles';

export default function TimelineEntry({ tone, title, time, lines, isLast, onPress }) {
  const Surface = onPress ? Tappable : View;
  return (
    <Surface onPress={onPress}>
      <View style={styles.entry}>
        <View style={styles.rail}>
          <View style={[styles.node, { borderColor: tones[tone].solid }]}>
            <View style={[styles.core, { backgroundColor: tones[tone].solid }]} />
          </View>
          {!isLast && <View style={styles.line} />}
        </View>
        <Column gap="xs" grow style={!isLast && styles.words}>
          <Row spread wrap style={styles.headline}>
            <AppText kind="smallStrong">{title}</AppText>
            <AppText kind="small" tone="quiet">
              {time}
            </AppText>
          </Row>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} kind="small" tone="quiet">
              {line}
            </AppText>
          ))}
        </Column>
      </View>
    </Surface>
  );
}

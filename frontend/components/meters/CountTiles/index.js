import { View } from 'react-native';
import { STATUS_LABELS } from '@rules';
import { AppText, Card, Figure, IconChip, Row } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import styles from './styles';

/** A tile for each status. `onOpen(status)` shows the meters it counts. */
export default function CountTiles({ counts, statuses, fourAcross, onOpen }) {
  return (
    <View style={styles.grid}>
      {statuses.map((status) => (
        <Card
          key={status}
          aria-label={`${STATUS_LABELS[status]}: ${counts[status].toLocaleString('en')}`}
          onPress={() => onOpen(status)}
          style={[styles.tile, fourAcross && styles.fourAcross]}
        >
          <Row gap="ms" wrap style={styles.content}>
            <IconChip name={statusLooks[status].icon} tone={statusLooks[status].tone} />
            <View style={styles.words}>
              <AppText kind="tag" tone="quiet">
                {STATUS_LABELS[status]}
              </AppText>
              <Figure value={counts[status]} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

import { View } from 'react-native';
import { STATUS_LABELS } from '@rules';
import { HELD_STATUSES } from '@/components/meters/options';
import { AppText, Button, Card, Figure, Section, Tappable } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import styles from './styles';

// Where six do not fit across, they wrap as two rows of three.
const HALVES = [HELD_STATUSES.slice(0, 3), HELD_STATUSES.slice(3)];

function Count({ status, count, showMeters }) {
  return (
    <Tappable
      aria-label={`${STATUS_LABELS[status]}: ${count.toLocaleString('en')}`}
      onPress={() => showMeters({ status })}
      style={styles.count}
    >
      <AppText kind="tag" tone="quiet" centred>
        {STATUS_LABELS[status]}
      </AppText>
      <Figure value={count} kind="heading" tone={count ? statusLooks[status].tone : 'quiet'} />
    </Tappable>
  );
}

export default function HeldStrip({ counts, showMeters, children }) {
  return (
    <Section
      title="Meters held"
      action={
        <Button small harmless kind="quiet" label="See all" aria-label="See all meters" onPress={() => showMeters()} />
      }
    >
      <Card style={styles.strip}>
        {HALVES.map((statuses) => (
          <View key={statuses[0]} style={styles.half}>
            {statuses.map((status) => (
              <Count key={status} status={status} count={counts[status]} showMeters={showMeters} />
            ))}
          </View>
        ))}
      </Card>
      {children}
    </Section>
  );
}

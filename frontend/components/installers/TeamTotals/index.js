import { ScrollView } from 'react-native';
import { AppText, Figure, Row, Tappable } from '@/components/ui';
import { GROUPS } from '../rosterOrder';
import styles from './styles';

export default function TeamTotals({ installers, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.fill}
    >
      <Row role="radiogroup" aria-label="Show" style={styles.fill}>
        {Object.entries(GROUPS).map(([name, { label, tone, has }]) => {
          const count = installers.filter(has).length;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={name === value}
              aria-label={`${label}: ${count.toLocaleString('en')}`}
              onPress={() => onChange(name)}
              style={[styles.total, name === value && styles.chosen]}
            >
              <Figure kind="heading" value={count} tone={count ? tone : 'quiet'} />
              <AppText kind="tag" tone={name === value ? 'good' : 'quiet'}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

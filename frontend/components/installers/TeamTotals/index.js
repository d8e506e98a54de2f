import { ScrollView } from 'react-native';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { AppText, Figure, Row, Tappable } from '@/components/ui';
import { GROUPS } from '../rosterOrder';
import styles from './styles';

const NAMES = Object.keys(GROUPS);

/** A phone swipes through them all. A pointer cannot, so beside a profile there are only a `few`, with the chosen one. */
export default function TeamTotals({ installers, value, onChange, few }) {
  const isDesk = useIsDesk();
  const names = few ? [...new Set(['everyone', 'attention', value, 'working'])].slice(0, 3) : NAMES;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.fill}
    >
      <Row role="radiogroup" aria-label="Show" style={styles.fill}>
        {names.map((name) => {
          const { label, tone, has } = GROUPS[name];
          const count = installers.filter(has).length;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={name === value}
              aria-label={`${label}: ${count.toLocaleString('en')}`}
              onPress={() => onChange(name)}
              style={[styles.total, isDesk && styles.even, name === value && styles.chosen]}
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

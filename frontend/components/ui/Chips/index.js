import { ScrollView, View } from 'react-native';
import AppText from '../AppText';
import { Row } from '../Layout';
import Tappable from '../Tappable';
import styles from './styles';

/** One choice from a few. `options` are `{ value, label }`. */
export default function Chips({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, option.value === value && styles.chosen]}>
              <AppText kind="smallStrong" tone={option.value === value ? 'good' : 'quiet'}>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        ))}
      </Row>
    </ScrollView>
  );
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../AppText';
import { Row } from '../Layout';
import Tappable from '../Tappable';
import styles from './styles';

/** One choice from a few. `options` are `{ value, label }`. The chosen one is brought into view. */
export default function Chips({ label, options, value, onChange }) {
  const scroller = useRef(null);
  const frame = useRef({ x: 0, width: 0 });
  const places = useRef(new Map());

  function reveal() {
    const [chip, { x, width }] = [places.current.get(value), frame.current];
    if (!chip || !width || (chip.x >= x && chip.x + chip.width <= x + width)) return;
    scroller.current.scrollTo({ x: Math.max(0, chip.x - (width - chip.width) / 2), animated: false });
  }
  function measureFrame({ nativeEvent: { layout } }) {
    frame.current.width = layout.width;
    reveal();
  }
  function measureChip(option, layout) {
    places.current.set(option.value, layout);
    if (option.value === value) reveal();
  }
  const onChosen = useEffectEvent(reveal);
  useEffect(() => onChosen(), [value]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={measureFrame}
      onScroll={({ nativeEvent }) => (frame.current.x = nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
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
            onLayout={({ nativeEvent }) => measureChip(option, nativeEvent.layout)}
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

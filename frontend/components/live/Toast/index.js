import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText, IconButton, IconChip, Motion, Row, Tappable } from '@/components/ui';
import { hideToast, toasts } from '@/stores/toasts';
import { gaps, tones } from '@/styles/tokens';
import styles from './styles';

export default function Toast() {
  const { current } = useStore(toasts);
  const insets = useSafeAreaInsets();

  function open() {
    hideToast();
    current.onPress?.();
  }

  return (
    <View aria-live="polite" style={[styles.lane, { top: insets.top + gaps.sm }]}>
      {current && (
        <Motion
          name="slideDown"
          key={current.text}
          testID="toast"
          style={[styles.toast, { borderColor: tones[current.tone].edge }]}
        >
          <Tappable onPress={open} style={styles.message}>
            <Row gap="ms">
              <IconChip name="notifications-outline" tone={current.tone} />
              <AppText kind="smallStrong">{current.text}</AppText>
            </Row>
          </Tappable>
          <IconButton label="Dismiss notice" icon="close" onPress={hideToast} />
        </Motion>
      )}
    </View>
  );
}

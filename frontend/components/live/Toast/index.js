import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useSeen } from '@/components/hooks/useSeen';
import { AppText, IconButton, IconChip, Motion, Row, Tappable } from '@/components/ui';
import { hideToast, toasts } from '@/stores/toasts';
import { tones } from '@/styles/tokens';
import styles from './styles';

function Message({ toast }) {
  const { text, tone, onPress } = toast;
  const seen = useSeen();

  function open() {
    hideToast(toast);
    onPress?.();
  }

  return (
    <Motion name="slideDown" testID="toast" style={[styles.toast, { borderColor: tones[tone].edge }]}>
      <Tappable waiting={!seen} onPress={open} style={styles.message}>
        <Row gap="ms">
          <IconChip name={tone === 'danger' ? 'alert-circle' : 'notifications-outline'} tone={tone} />
          <AppText kind="smallStrong">{text}</AppText>
        </Row>
      </Tappable>
      <IconButton label="Dismiss notice" icon="close" waiting={!seen} onPress={() => hideToast(toast)} />
    </Motion>
  );
}

/** Lies over the top of a screen's content, so that it never hides the title or a warning. */
export default function Toast() {
  const { news, failures } = useStore(toasts);
  const shown = [failures[0], news].filter(Boolean);
  const inFront = useIsFocused();
  return (
    <View aria-live="polite" style={styles.lane}>
      {inFront && shown.map((toast) => <Message key={toast.text} toast={toast} />)}
    </View>
  );
}

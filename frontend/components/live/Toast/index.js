import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useSeen } from '@/components/hooks/useSeen';
import { AppText, Column, IconButton, IconChip, Motion, Row, Tappable } from '@/components/ui';
import { hideToast, toasts } from '@/stores/toasts';
import { tones } from '@/styles/tokens';
import styles from './styles';

// News can quote a long note. A failure is shown whole.
const NEWS_LINES = 5;

function Message({ toast, mostLines }) {
  const { text, tone, detail, onPress } = toast;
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
          <Column gap="xs" grow>
            <AppText kind="smallStrong" numberOfLines={mostLines}>
              {text}
            </AppText>
            {!!detail && (
              <AppText kind="small" tone="quiet">
                {detail}
              </AppText>
            )}
          </Column>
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
      {inFront &&
        shown.map((toast) => (
          <Message key={toast.text} toast={toast} mostLines={toast === news ? NEWS_LINES : undefined} />
        ))}
    </View>
  );
}

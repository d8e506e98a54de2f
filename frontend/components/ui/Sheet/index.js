import { useLayoutEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { uncoverControls } from '@/components/hooks/useSeen';
import { gaps } from '@/styles/tokens';
import AboveKeyboard from '../AboveKeyboard';
import AppText from '../AppText';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Layout';
import Motion from '../Motion';
import { Notice } from '../Notice';
import Unanswered from '../Unanswered';
import styles from './styles';
import { useTurn } from './useTurn';

/** A bottom sheet, or a dialog at a desk. It is open while it is mounted. With `holdsText`, closing it asks first. */
export default function Sheet({ title, subtitle, onClose, holdsText, footer, children, scrolls = true }) {
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const hasTurn = useTurn();
  const [leaving, setLeaving] = useState(false);
  const close = () => (holdsText ? setLeaving(true) : onClose());
  // Before the next paint, so that no tap falls between the sheet's going and the guard.
  useLayoutEffect(() => uncoverControls, []);

  const question = leaving && holdsText && (
    <Notice tone="warning" text="What you entered here will be lost.">
      <Button small harmless kind="plain" label="Keep editing" onPress={() => setLeaving(false)} />
      <Button small kind="danger" label="Discard" onPress={onClose} />
    </Notice>
  );
  return (
    <Modal
      visible={hasTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <AboveKeyboard style={[styles.scrim, isDesk && styles.centred, { paddingTop: insets.top + gaps.lg }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !holdsText}
          onResponderRelease={onClose}
        />
        <Motion
          name="slideUp"
          style={[
            styles.sheet,
            isDesk && styles.dialog,
            !scrolls && styles.fixed,
            { paddingBottom: insets.bottom + gaps.md },
          ]}
        >
          <Row style={styles.heading}>
            <Column gap="xs" grow>
              <AppText kind="heading" role="heading" aria-level={2}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText kind="small" tone="quiet">
                  {subtitle}
                </AppText>
              )}
            </Column>
            <IconButton label="Close" icon="close" onPress={close} />
          </Row>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!!footer && (
            <Column gap="sm" style={styles.footer}>
              <Unanswered />
              {question || footer}
            </Column>
          )}
        </Motion>
      </AboveKeyboard>
    </Modal>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { noteCommit, useSeen } from '@/components/hooks/useSeen';
import { palette, tones } from '@/styles/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import { Row } from '../Layout';
import Tappable from '../Tappable';
import styles from './styles';

const INKS = { main: palette.onBright, plain: palette.ink, quiet: tones.good.ink, danger: tones.danger.ink };

/**
 * `kind` is `main`, `plain`, `quiet` or `danger`. A button ignores taps for a second after it appears or its `meaning`
 * changes, unless it is `harmless`: it only opens, shows or closes something.
 */
export function Button({ label, icon, kind = 'main', small, grow, busy, disabled, harmless, meaning, ...props }) {
  const seen = useSeen(meaning ?? props['aria-label'] ?? label);
  const color = INKS[kind];
  return (
    <Tappable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      onPressOut={harmless ? undefined : noteCommit}
      waiting={!seen && !harmless}
      style={[styles.button, styles[kind], small && styles.small, grow && styles.grow]}
    >
      {kind === 'main' && (
        <LinearGradient
          colors={[palette.emerald, palette.deepEmerald]}
          end={{ x: 1, y: 0 }}
          start={{ x: 0, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row style={styles.content}>
        {busy ? <ActivityIndicator color={color} aria-label="Working" /> : icon && <Icon name={icon} color={color} />}
        <AppText kind={small ? 'smallStrong' : 'strong'} centred style={{ color }}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

export function IconButton({ label, icon, tone, ...props }) {
  return (
    <Tappable aria-label={label} {...props} style={styles.iconButton}>
      <Icon name={icon} size={24} color={tone ? tones[tone].ink : palette.ink} />
    </Tappable>
  );
}

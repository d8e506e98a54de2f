import { ActivityIndicator } from 'react-native';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { palette } from '@/styles/tokens';
import AppText from '../AppText';
import { Button } from '../Button';
import Icon from '../Icon';
import { Column } from '../Layout';
import styles from './styles';

/** Stands where content would be, and says what to do next. */
export function Blank({ icon, title, text, children }) {
  return (
    <Column gap="sm" style={styles.blank}>
      {icon && <Icon name={icon} size={40} />}
      <AppText kind="strong" centred>
        {title}
      </AppText>
      {!!text && (
        <AppText kind="small" tone="quiet" centred>
          {text}
        </AppText>
      )}
      {children}
    </Column>
  );
}

export function Spinner() {
  return <ActivityIndicator size="large" color={palette.emerald} aria-label="Loading" style={styles.blank} />;
}

/** The loading or error state of something from `useLive` that has no data yet. */
export function Awaiting({ live: { error, gone } }) {
  const { cache } = useWorkspace();
  if (!error) return <Spinner />;
  if (gone) return <Blank icon="eye-off-outline" title="Not available" text={error.message} />;
  return (
    <Blank icon="cloud-offline-outline" title="This could not be loaded" text={error.message}>
      <Button harmless kind="plain" label="Try again" onPress={() => cache.reloadAll()} />
    </Blank>
  );
}

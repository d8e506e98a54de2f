import { ScrollView, View } from 'react-native';
import { useFinger, useFrozen } from '@/components/hooks/useFinger';
import { Awaiting } from '@/components/ui';
import { useRefreshControl } from '../useRefreshControl';
import styles from './styles';

/** A scrolling page for something from `useLive`. `children(data)` does not shift under a finger. */
export function LivePage({ live, children }) {
  const finger = useFinger();
  const data = useFrozen(live.data, finger.isDown);
  const refreshControl = useRefreshControl();
  return (
    <View style={styles.fill} {...finger.handlers}>
      <Page refreshControl={refreshControl}>{data ? children(data) : <Awaiting live={live} />}</Page>
    </View>
  );
}

export function Page(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />;
}

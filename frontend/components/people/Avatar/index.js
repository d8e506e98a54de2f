import { View } from 'react-native';
import { AppText } from '@/components/ui';
import styles from './styles';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export default function Avatar({ name, online, large }) {
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large, online && styles.online]}>
      <AppText kind={large ? 'heading' : 'smallStrong'} tone={online ? 'good' : 'neutral'} allowFontScaling={false}>
        {initialsOf(name)}
      </AppText>
      {online && <View style={styles.dot} />}
    </View>
  );
}

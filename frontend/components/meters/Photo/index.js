import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Sheet, Tappable } from '@/components/ui';
import { photoUri } from '@/services/photos';
import { resources } from '@/stores/resources';
import { palette } from '@/styles/tokens';
import styles from './styles';

/** A thumbnail that opens full size. The bytes are shown from memory, and never reach the image cache on disk. */
function Photo({ bytes, error, label, large }) {
  const frame = [styles.thumbnail, large && styles.large];
  const [open, setOpen] = useState(false);
  const source = useMemo(() => bytes && { uri: photoUri(bytes) }, [bytes]);
  if (!source) {
    return (
      <View style={frame}>
        {error ? (
          <AppText kind="small" tone="quiet" centred>
            Photo not loaded
          </AppText>
        ) : (
          <ActivityIndicator color={palette.emerald} aria-label="Loading" />
        )}
      </View>
    );
  }
  const image = (contentFit) => (
    <Image source={source} cachePolicy="none" contentFit={contentFit} accessibilityLabel={label} style={styles.image} />
  );
  return (
    <>
      <Tappable aria-label={`Enlarge ${label}`} onPress={() => setOpen(true)} style={frame}>
        {image('cover')}
      </Tappable>
      {open && (
        <Sheet title={label} scrolls={false} onClose={() => setOpen(false)}>
          {image('contain')}
        </Sheet>
      )}
    </>
  );
}

export function ServerPhoto({ url, label }) {
  const { data, error } = useLive(resources.photo(url));
  return <Photo large bytes={data} error={error} label={label} />;
}

export function StoredPhoto({ path, label }) {
  const { queue } = useWorkspace();
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    queue.readPhoto(path).then(
      (bytes) => setLoaded({ bytes }),
      (error) => setLoaded({ error }),
    );
  }, [queue, path]);
  return <Photo {...loaded} label={label} />;
}

import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Sheet, Tappable } from '@/components/ui';
import { photoUri } from '@/services/photos';
import { resources } from '@/stores/resources';
import { palette } from '@/styles/tokens';
import styles from './styles';

/** A thumbnail that opens full size. The bytes are shown from memory, and never reach the image cache on disk. */
function Photo({ bytes, error, label, large, isPreview, onOpen }) {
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
  function enlarge() {
    setOpen(true);
    onOpen?.();
  }
  const image = (contentFit) => (
    <Image source={source} cachePolicy="none" contentFit={contentFit} accessibilityLabel={label} style={styles.image} />
  );
  return (
    <>
      <Tappable aria-label={`Enlarge ${label}`} onPress={enlarge} style={frame}>
        {image('cover')}
        {isPreview && (
          <AppText kind="tag" centred style={styles.caption}>
            Preview
          </AppText>
        )}
      </Tappable>
      {open && (
        <Sheet title={label} subtitle={isPreview && 'Preview'} scrolls={false} onClose={() => setOpen(false)}>
          {image('contain')}
        </Sheet>
      )}
    </>
  );
}

/** The preview stays up until the original has loaded. An installer's data is spent on an original only when asked. */
export function ServerPhoto({ url, isAwaited, label }) {
  const [wanted, setWanted] = useState(useMe().role !== 'installer');
  const preview = resources.photo(`${url}?preview=true`);
  const { data, error, key } = useLive(wanted && !isAwaited ? resources.photo(url) : preview, { hold: true });
  const isPreview = key === preview.key;
  return <Photo large bytes={data} error={error} label={label} isPreview={isPreview} onOpen={() => setWanted(true)} />;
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

import { View } from 'react-native';
import { StoredPhoto } from '@/components/meters/Photo';
import { Button, Row } from '@/components/ui';

export default function StoredPhotos({ paths, onRemove, children }) {
  return (
    <Row wrap top>
      {paths.map((path, index) => (
        <View key={path}>
          <StoredPhoto path={path} label={`Photo ${index + 1}`} />
          {onRemove && (
            <Button
              small
              kind="quiet"
              label="Remove"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(path)}
            />
          )}
        </View>
      ))}
      {children}
    </Row>
  );
}

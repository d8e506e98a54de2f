import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { metresBetween } from '@rules';
import { Button, LinkRow, Sheet, Spinner } from '@/components/ui';
import { boxAround } from '../geometry';
import MapCanvas from '../MapCanvas';
import styles from './styles';

// Meters on one wall never come apart, however far the map zooms in.
const SAME_PLACE_M = 25;

/**
 * The one map. `pins` are `{ id, lat, lng, tone, label, person?, dimmed? }`. With `onPlace`, a tap places a pin.
 * It follows its pins until the user moves it. With `focus` (some points) it fits those, whenever they change.
 */
export default function PinMap({ label, pins, focus, onOpen, onPlace, fill }) {
  const [zoomed, setZoomed] = useState(null);
  const [moved, setMoved] = useState(false);
  const [crowd, setCrowd] = useState(null);
  const canFollow = !focus && !onPlace;
  const box = moved ? null : (zoomed ?? boxAround(canFollow ? pins : (focus ?? [])));

  function look(at) {
    setMoved(false);
    setZoomed(at);
  }

  function onMark(mark) {
    if (mark.person) return;
    if (!mark.count) return onOpen?.(mark.id);
    const members = mark.members();
    if (members.every((member) => metresBetween(member, mark) < SAME_PLACE_M)) setCrowd(members);
    else look({ ...boxAround(members), at: Date.now() });
  }

  function open(id) {
    setCrowd(null);
    onOpen?.(id);
  }

  return (
    <View role="group" aria-label={label} style={[styles.frame, fill ? styles.fill : styles.inset]}>
      <Suspense fallback={<Spinner />}>
        <MapCanvas
          pins={pins}
          box={box}
          onMark={onMark}
          onPlace={onPlace}
          onMove={canFollow ? () => setMoved(true) : undefined}
          embedded={!fill}
        />
      </Suspense>
      {canFollow && (moved || zoomed) && (
        <View style={styles.showAll}>
          <Button small harmless kind="plain" icon="scan-outline" label="Show all" onPress={() => look(null)} />
        </View>
      )}
      {crowd && (
        <Sheet title="Meters at this place" onClose={() => setCrowd(null)}>
          {crowd.map((pin) => (
            <LinkRow key={pin.id} icon="location" tone={pin.tone} title={pin.label} onPress={() => open(pin.id)} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { metresBetween } from '@rules';
import { LinkRow, Sheet, Spinner } from '@/components/ui';
import { boxAround } from '../geometry';
import MapCanvas from '../MapCanvas';
import styles from './styles';

// Meters on one wall never come apart, however far the map zooms in.
const SAME_PLACE_M = 25;

/**
 * The one map. `pins` are `{ id, lat, lng, tone, label, person?, dimmed? }`. With `onPlace`, a tap places a pin.
 * It fits itself to the first pins it gets, and again when `focus` (some points) changes.
 */
export default function PinMap({ label, pins, focus, onOpen, onPlace, fill }) {
  const [zoomed, setZoomed] = useState(null);
  const [crowd, setCrowd] = useState(null);
  const [firstBox, setFirstBox] = useState(null);
  if (!firstBox && pins.length && !onPlace) setFirstBox(boxAround(pins));
  const box = zoomed ?? (focus ? boxAround(focus) : (firstBox ?? boxAround([])));

  function onMark(mark) {
    if (mark.person) return;
    if (!mark.count) return onOpen?.(mark.id);
    const members = mark.members();
    if (members.every((member) => metresBetween(member, mark) < SAME_PLACE_M)) setCrowd(members);
    else setZoomed({ ...boxAround(members), at: Date.now() });
  }

  function open(id) {
    setCrowd(null);
    onOpen?.(id);
  }

  return (
    <View role="group" aria-label={label} style={[styles.frame, fill ? styles.fill : styles.inset]}>
      <Suspense fallback={<Spinner />}>
        <MapCanvas pins={pins} box={box} onMark={onMark} onPlace={onPlace} embedded={!fill} />
      </Suspense>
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

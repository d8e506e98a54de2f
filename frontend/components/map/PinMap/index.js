import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { metresBetween } from '@rules';
import { Button, LinkRow, Sheet, Spinner } from '@/components/ui';
import { boxAround } from '../geometry';
import MapCanvas from '../MapCanvas';
import styles from './styles';

// Meters on one wall never come apart, however far the map zooms in. Nor does a cluster that is zoomed onto twice.
const SAME_PLACE_M = 25;

/**
 * The one map. `pins` are `{ id, lat, lng, tone, label, number? }`, or come from geometry.js. With `onPlace`,
 * a tap places a pin.
 * It follows its pins until the user moves it. With `focus` (some points) it fits those, whenever they change.
 */
export default function PinMap({ label, pins, focus, onOpen, onOpenPerson, onPlace, fill }) {
  const [zoomed, setZoomed] = useState(null);
  const [moved, setMoved] = useState(false);
  const [crowd, setCrowd] = useState(null);
  const canFollow = !focus && !onPlace;
  const box = moved ? null : (zoomed ?? boxAround(canFollow ? pins : (focus ?? [])));

  function look(at) {
    setMoved(false);
    setZoomed(at);
  }

  const openerOf = (pin) => (pin.person ? onOpenPerson : onOpen);

  function open(pin) {
    setCrowd(null);
    openerOf(pin)?.(pin.id, pin);
  }

  function onMark(mark) {
    if (!mark.count) return open(mark);
    const members = mark.members();
    if (members.every((member) => metresBetween(member, mark) < SAME_PLACE_M) || box?.onto === mark.id)
      setCrowd(members);
    else look({ ...boxAround(members), onto: mark.id, at: Date.now() });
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
        <Sheet title={`${crowd[0].person ? 'Installers' : 'Jobs'} at this place`} onClose={() => setCrowd(null)}>
          {crowd.map((pin) => (
            <LinkRow
              key={`${pin.id} ${pin.number}`}
              icon={pin.person ? 'person' : 'location'}
              tone={pin.tone}
              title={pin.label}
              text={pin.age}
              onPress={() => open(pin)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { nextStop, plural } from '@rules';
import { useChangedRows } from '@/components/live/useChangedRows';
import { AppText, Button } from '@/components/ui';
import Stop from './Stop';

const AFTER_NEXT = 2;

const idOf = ({ id }) => id;
const statusOf = ({ status }) => status;

/** `total` counts the stops that the server left out too. */
export default function Stops({ stops, total }) {
  const [whole, setWhole] = useState(false);
  const changed = useChangedRows('stops', stops, idOf, statusOf);
  const next = nextStop(stops);
  const shown = whole || !next ? stops : stops.slice(0, next.number + AFTER_NEXT);
  const folded = stops.length - shown.length;
  return (
    <>
      <View>
        {shown.map((stop) => (
          <Stop
            key={stop.id}
            stop={stop}
            isNext={stop === next}
            isLast={stop === shown.at(-1)}
            stamp={changed.get(stop.id)}
          />
        ))}
      </View>
      {folded > 0 && (
        <Button
          small
          harmless
          kind="quiet"
          label={`Show ${plural(folded, 'more stop')}`}
          onPress={() => setWhole(true)}
        />
      )}
      {!folded && total > stops.length && (
        <AppText kind="small" tone="quiet">
          {plural(total - stops.length, 'stop')} not listed here.
        </AppText>
      )}
    </>
  );
}

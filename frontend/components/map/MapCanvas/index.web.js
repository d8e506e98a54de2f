import { lazy } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useReconnect } from '@/components/hooks/useReconnect';
import { Blank, Button } from '@/components/ui';

// Leaflet is loaded with the first map, not with the app. `lazy` keeps its first result, so each try needs its own.
const newTry = () => ({ Canvas: lazy(() => import('./LeafletMap').catch(() => ({ default: Unavailable }))) });
const loading = createStore(newTry);
const tryAgain = () => loading.setState(newTry);

function Unavailable() {
  useReconnect(tryAgain);
  return (
    <Blank icon="map-outline" title="The map could not be loaded" text="It needs signal the first time.">
      <Button small harmless kind="plain" label="Try again" onPress={tryAgain} />
    </Blank>
  );
}

export default function MapCanvas(props) {
  const { Canvas } = useStore(loading);
  return <Canvas {...props} />;
}

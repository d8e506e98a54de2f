import { lazy } from 'react';
import { Blank } from '@/components/ui';

const Unavailable = () => (
  <Blank icon="map-outline" title="The map could not be loaded" text="Reload the page when there is signal." />
);

// Leaflet is loaded with the first map, not with the app.
export default lazy(() => import('./LeafletMap').catch(() => ({ default: Unavailable })));

import { lazy } from 'react';

// Leaflet is loaded with the first map, not with the app.
export default lazy(() => import('./LeafletMap'));

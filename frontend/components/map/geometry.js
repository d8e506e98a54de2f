import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { plural, STATUS_LABELS } from '@rules';
import { statusLooks } from '@/styles/tokens';

const CLOSEST_SPAN = 0.004;
const FEW_PINS = 150;

/** The box around some points, with room to spare. */
export function boxAround(points) {
  if (!points.length) return { south: -60, north: 70, west: -170, east: 170 };
  const extent = (name) => {
    const [low, high] = points.reduce(
      ([min, max], point) => [Math.min(min, point[name]), Math.max(max, point[name])],
      [Infinity, -Infinity],
    );
    const margin = Math.max((high - low) * 0.1, CLOSEST_SPAN / 2);
    return [low - margin, high + margin];
  };
  const [[south, north], [west, east]] = [extent('lat'), extent('lng')];
  return { south, north, west, east };
}

export const pinOf = ({ serial, status, lat, lng, approximate, address }) => ({
  id: serial,
  lat,
  lng,
  approximate,
  address,
  tone: statusLooks[status].tone,
  label: `${serial}, ${STATUS_LABELS[status]}${approximate ? ', approximate pin' : ''}`,
});

function keepSharedTone(crowd, { tone }) {
  if (crowd.tone !== tone) crowd.tone = 'neutral';
}

function indexOf(pins) {
  const features = pins
    .filter(({ person }) => !person)
    .map((pin) => ({ type: 'Feature', properties: pin, geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] } }));
  // A few pins merge only where they would cover one another.
  return new Supercluster({
    radius: features.length > FEW_PINS ? 120 : 28,
    maxZoom: 22,
    map: ({ tone }) => ({ tone }),
    reduce: keepSharedTone,
  }).load(features);
}

/**
 * The marks to draw in a view `{ box, zoom }`. Crowded pins become one mark with a `count`, so that a map of
 * thousands draws a few dozen. A `person` is never merged.
 */
export function useMarks(pins, view) {
  const index = useMemo(() => indexOf(pins), [pins]);
  if (!view) return [];
  const { west, south, east, north } = view.box;
  const marks = index.getClusters([west, south, east, north], view.zoom).map(({ properties, geometry }) => {
    if (!properties.cluster) return properties;
    const [lng, lat] = geometry.coordinates;
    const { cluster_id: id, point_count: count, tone } = properties;
    const members = () => index.getLeaves(id, Infinity).map((leaf) => leaf.properties);
    return { id: `${lat} ${lng} ${count}`, lat, lng, count, members, tone, label: plural(count, 'meter') };
  });
  return [...marks, ...pins.filter(({ person }) => person)];
}

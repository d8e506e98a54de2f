import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { plural } from '@rules';

const FEW_PINS = 150;
const TILE = 512;
const CELLS_PER_RADIUS = 4;

function absorb(crowd, { count, lat, lng, tone }) {
  crowd.count += count;
  crowd.lat += ((lat - crowd.lat) * count) / crowd.count;
  crowd.lng += ((lng - crowd.lng) * count) / crowd.count;
  if (crowd.tone !== tone) crowd.tone = 'neutral';
}

/** Gives the number of a pin's cell in a grid over `box`, or -1 outside it. The box may cross the date line. */
function gridOver({ west, south, east, north }, degrees) {
  const columns = Math.ceil((east - west) / degrees) + 1;
  const [firstRow, firstColumn] = [Math.floor(south / degrees), Math.floor(west / degrees)];
  return ({ lat, lng }) => {
    const unwrapped = lng - 360 * Math.floor((lng - west) / 360);
    if (lat < south || lat > north || unwrapped > east) return -1;
    return (Math.floor(lat / degrees) - firstRow) * columns + Math.floor(unwrapped / degrees) - firstColumn;
  };
}

/**
 * The marks to draw in a view. Crowded pins become one mark with a `count`, so that a map of thousands draws a few
 * dozen. A `person` is never merged. One pass sums the pins into a fine grid, and only its cells are clustered.
 */
export function marksIn(pins, { box, zoom }) {
  const level = Math.max(0, Math.floor(zoom));
  // A few pins merge only where they would cover one another.
  const radius = pins.length > FEW_PINS ? 120 : 28;
  const cellOf = gridOver(box, (360 / 2 ** level) * (radius / TILE / CELLS_PER_RADIUS));
  const cells = new Map();
  const people = [];
  pins.forEach((pin) => {
    if (pin.person) return people.push(pin);
    const cell = cellOf(pin);
    const { lat, lng, tone } = pin;
    const crowd = cells.get(cell);
    if (crowd) absorb(crowd, { count: 1, lat, lng, tone });
    else if (cell >= 0) cells.set(cell, { count: 1, lat, lng, tone, cell, pin });
  });

  const index = new Supercluster({ radius, extent: TILE, minZoom: level, maxZoom: level, reduce: absorb }).load(
    [...cells.values()].map((properties) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Point', coordinates: [properties.lng, properties.lat] },
    })),
  );
  const marks = index.getClusters([-180, -90, 180, 90], level).map((feature) => {
    const { cluster, cluster_id: id, count, lat, lng, tone, pin } = feature.properties;
    if (count === 1) return pin;
    function members() {
      const own = new Set((cluster ? index.getLeaves(id, Infinity) : [feature]).map((leaf) => leaf.properties.cell));
      return pins.filter((other) => !other.person && own.has(cellOf(other)));
    }
    return { id: `${lat} ${lng} ${count}`, lat, lng, count, members, tone, label: plural(count, 'meter') };
  });
  return [...marks, ...people];
}

export const useMarks = (pins, view) => useMemo(() => (view ? marksIn(pins, view) : []), [pins, view]);

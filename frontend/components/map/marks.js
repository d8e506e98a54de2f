import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { plural } from '@rules';

const FEW_PINS = 150;
const MOST_NUMBERS = 3;
const TILE = 512;
const CELLS_PER_RADIUS = 4;

function absorb(crowd, { count, lat, lng, tone, trouble }) {
  crowd.count += count;
  crowd.trouble += trouble;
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
 * One pass sums the pins into a fine grid, and only its cells are clustered. A mark is `wider` times as wide as it is
 * high. `describe` words each cluster.
 */
function clustered(pins, { box, zoom }, { radius, wider = 1, describe }) {
  const level = Math.max(0, Math.floor(zoom));
  const cellOf = gridOver(box, (360 / 2 ** level) * (radius / TILE / CELLS_PER_RADIUS));
  const cells = new Map();
  pins.forEach((pin) => {
    const cell = cellOf(pin);
    const { lat, lng, tone, trouble = 0 } = pin;
    const crowd = cells.get(cell);
    if (crowd) absorb(crowd, { count: 1, lat, lng, tone, trouble });
    else if (cell >= 0) cells.set(cell, { count: 1, lat, lng, tone, trouble, cell, pin });
  });

  const index = new Supercluster({ radius, extent: TILE, minZoom: level, maxZoom: level, reduce: absorb }).load(
    [...cells.values()].map((properties) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Point', coordinates: [properties.lng / wider, properties.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], level).map((feature) => {
    const { cluster, cluster_id: id, count, lat, lng, tone, trouble, pin } = feature.properties;
    if (count === 1) return pin;
    function members() {
      const own = new Set((cluster ? index.getLeaves(id, Infinity) : [feature]).map((leaf) => leaf.properties.cell));
      return pins.filter((other) => own.has(cellOf(other)));
    }
    const crowd = { lat, lng, count, members, tone, trouble };
    const words = describe(crowd);
    return { ...crowd, ...words, id: `${lat} ${lng} ${words.label}` };
  });
}

const ofJobs = ({ count, trouble }) => ({
  label: plural(count, 'job') + (trouble ? `, ${trouble.toLocaleString('en')} failed or rejected` : ''),
});

/** Among numbered pins, a bare count would be taken for a number. */
function ofStops(crowd) {
  const numbers = crowd.count > MOST_NUMBERS ? [null] : crowd.members().map(({ number }) => number);
  return { ...ofJobs(crowd), number: numbers.every(Boolean) ? numbers.join(', ') : plural(crowd.count, 'job') };
}

function ofPeople({ count, members }) {
  const dimmed = members().every((person) => person.dimmed);
  const label = plural(count, 'installer');
  return { person: true, dimmed, tone: dimmed ? 'neutral' : 'good', label, caption: String(count) };
}

/**
 * The marks to draw in a view. Crowded pins become one mark with a `count`, so that a map of thousands draws a few
 * dozen. People merge only with people.
 */
export function marksIn(pins, view) {
  const [people, places] = [[], []];
  pins.forEach((pin) => (pin.person ? people : places).push(pin));
  // A few pins merge only where they would cover one another.
  const radius = places.length > FEW_PINS ? 120 : 40;
  const flags = people.length > FEW_PINS ? { radius: 240 } : { radius: 52 / 2 ** (view.zoom % 1), wider: 4 };
  return [
    ...clustered(places, view, { radius, describe: places.some(({ number }) => number) ? ofStops : ofJobs }),
    ...clustered(people, view, { ...flags, describe: ofPeople }),
  ];
}

/** Differs whenever the mark is drawn differently. */
export const lookOf = ({ tone, icon, number, approximate, count, trouble, caption, dimmed }) =>
  [tone, icon, number, approximate, count, trouble, caption, dimmed].join();

export const useMarks = (pins, view) => useMemo(() => (view ? marksIn(pins, view) : []), [pins, view]);

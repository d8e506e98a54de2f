import { REWORK_STATUSES, STATUS_LABELS, THRESHOLDS } from '@rules';
import { statusLooks } from '@/styles/tokens';

const CLOSEST_SPAN = 0.004;
// About 7 km, so that a box in a URL points to nobody's house.
const FINEST_STEP = 1 / 16;

function withMargin(low, high) {
  const margin = Math.max((high - low) * 0.1, CLOSEST_SPAN / 2);
  return [low - margin, high + margin];
}

/** The box around some points, with room to spare. */
export function boxAround(points) {
  if (!points.length) return { south: -60, north: 70, west: -170, east: 170 };
  const inner = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  points.forEach(({ lat, lng }) => {
    if (lat < inner.south) inner.south = lat;
    if (lat > inner.north) inner.north = lat;
    if (lng < inner.west) inner.west = lng;
    if (lng > inner.east) inner.east = lng;
  });
  const [[south, north], [west, east]] = [withMargin(inner.south, inner.north), withMargin(inner.west, inner.east)];
  return { south, north, west, east };
}

/** A slightly larger box on round numbers, within the world. Small moves of a map give the same one. */
export function roundedOut({ south, north, west, east }) {
  const step = Math.max(FINEST_STEP, 2 ** Math.floor(Math.log2(east - west) - 1));
  const round = (toWhole, degrees, limit) => Math.max(-limit, Math.min(limit, toWhole(degrees / step) * step));
  return {
    south: round(Math.floor, south, 90),
    north: round(Math.ceil, north, 90),
    west: round(Math.floor, west, 180),
    east: round(Math.ceil, east, 180),
  };
}

const SIGNS = { allocated: 'add', failed: 'alert', rejected: 'close' };

export const markOfStatus = (status) => ({
  kind: status,
  tone: statusLooks[status].tone,
  icon: SIGNS[status],
  label: status === 'allocated' ? 'Not assigned' : STATUS_LABELS[status],
});

export const WAITING = { kind: 'waiting', tone: 'neutral', icon: 'hourglass-outline', label: 'Needs a meter' };

const jobPin = (id, name, { kind, tone, icon, label }, { lat, lng, approximate, address, number }) => ({
  id,
  lat,
  lng,
  approximate,
  address,
  number,
  kind,
  tone,
  icon,
  trouble: Number(REWORK_STATUSES.includes(kind)),
  label: `${name}, ${label}${approximate ? ', approximate pin' : ''}`,
});

export const pinOf = (place) => jobPin(place.serial, place.serial, markOfStatus(place.status), place);

export const waitingPin = ({ id, customer }) => jobPin(id, customer.name, WAITING, customer);

/** An installer's last position, or null if they have none. `clock` is from `useClock`. */
export function personPin({ uid, displayName, lastLocation }, clock) {
  if (!lastLocation) return null;
  const { lat, lng, at } = lastLocation;
  const stale = clock.now - Date.parse(at) > THRESHOLDS.staleLocationMs;
  const [firstName, ...otherNames] = displayName.split(/\s+/).map((word) => [...word]);
  const shortName = [firstName.slice(0, 10).join(''), otherNames.at(-1)?.[0]].filter(Boolean).join(' ');
  return {
    id: uid,
    lat,
    lng,
    person: true,
    kind: stale ? 'stale' : 'recent',
    dimmed: stale,
    tone: stale ? 'neutral' : 'good',
    label: `${displayName}, last known position`,
    age: clock.ago(at),
    caption: `${shortName} · ${clock.since(at)}`,
  };
}

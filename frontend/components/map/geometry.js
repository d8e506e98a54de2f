import { STATUS_LABELS } from '@rules';
import { statusLooks } from '@/styles/tokens';

const CLOSEST_SPAN = 0.004;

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

export const pinOf = ({ serial, status, lat, lng, approximate, address }) => ({
  id: serial,
  lat,
  lng,
  approximate,
  address,
  tone: statusLooks[status].tone,
  label: `${serial}, ${STATUS_LABELS[status]}${approximate ? ', approximate pin' : ''}`,
});

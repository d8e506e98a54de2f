import Leaflet from 'leaflet';
import { useEffect } from 'react';
import { useLive } from '@/components/hooks/useLive';
import { resources } from '@/stores/resources';
import { roundedOut } from '../geometry';
import { textElement } from './textElement';

const TOWNS_CREDIT = 'Towns: GeoNames, CC BY 4.0';
const NAME_SIZE = [130, 20];

/** Gives the function that takes the layer and its credit off again. */
function show(map, layer, credit) {
  const line = Leaflet.control.attribution({ prefix: false }).addAttribution(textElement(credit).innerHTML);
  const parts = [layer, line].map((part) => part.addTo(map));
  return () => parts.forEach((part) => part.remove());
}

function withRoom(towns, map, zoom) {
  const taken = [];
  return towns.filter((town) => {
    const { x, y } = map.project(town, zoom);
    const isFree = taken.every((other) => Math.abs(other.x - x) > NAME_SIZE[0] || Math.abs(other.y - y) > NAME_SIZE[1]);
    return isFree && taken.push({ x, y });
  });
}

function nameOn({ name, lat, lng }) {
  // It stands below its point, where an approximate pin may be.
  const iconAnchor = [NAME_SIZE[0] / 2, -14];
  const icon = Leaflet.divIcon({ html: textElement(name), className: 'town', iconSize: NAME_SIZE, iconAnchor });
  return Leaflet.marker([lat, lng], { icon, pane: 'overlayPane', interactive: false, keyboard: false });
}

/** What lies under the marks: the operator's tiles, or else the names of towns. */
export default function LeafletGround({ map, box, zoom }) {
  const settings = useLive(resources.settings).data;
  const { tileUrl, tileCredit } = settings ?? {};
  const towns = useLive(settings && !tileUrl ? resources.towns(roundedOut(box)) : null, { hold: true }).data?.items;

  useEffect(() => {
    if (!tileUrl) return undefined;
    return show(map, Leaflet.tileLayer(tileUrl, { maxZoom: 20, maxNativeZoom: 19 }), tileCredit);
  }, [map, tileUrl, tileCredit]);

  useEffect(() => {
    if (tileUrl || !towns?.length) return undefined;
    return show(map, Leaflet.layerGroup(withRoom(towns, map, zoom).map(nameOn)), TOWNS_CREDIT);
  }, [map, tileUrl, towns, zoom]);

  return null;
}

import Leaflet from 'leaflet';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import Mark from '../Mark';
import { lookOf } from '../marks';
import { textElement } from './textElement';

// Any larger, and a pin would take the taps meant for its neighbour.
const MARK_SIZE = 28;

const SteadyMark = memo(Mark, (before, after) => lookOf(before.mark) === lookOf(after.mark));

export default function LeafletMark({ map, mark, onMark }) {
  const [html] = useState(() => document.createElement('div'));
  const { lat, lng, label, age, person, caption, count } = mark;
  const kind = (caption && 'flag') || (count && 'crowd') || '';
  const open = useEffectEvent(() => onMark(mark));

  useEffect(() => {
    const iconAnchor = [MARK_SIZE / 2, MARK_SIZE * (kind === 'flag' ? 1.5 : 0.5)];
    const icon = Leaflet.divIcon({ html, className: `mark ${kind}`, iconSize: [MARK_SIZE, MARK_SIZE], iconAnchor });
    const marker = Leaflet.marker([lat, lng], { icon, zIndexOffset: person ? 1000 : 0, riseOnHover: true })
      .bindTooltip(textElement(label))
      .on({ click: () => open(), keypress: ({ originalEvent }) => originalEvent.key === 'Enter' && open() })
      .addTo(map);
    marker.getElement().setAttribute('aria-label', label);
    return () => marker.remove();
  }, [map, html, lat, lng, label, person, kind]);

  // An age moves on by itself, and must not cost the marker its focus.
  useEffect(() => {
    if (age) html.parentElement?.setAttribute('aria-label', `${label}: ${caption ?? age}`);
  });

  return createPortal(<SteadyMark mark={mark} />, html);
}

import 'leaflet/dist/leaflet.css';
import './leaflet.css';
import Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { palette, typefaces } from '@/styles/tokens';
import { useMarks } from '../marks';
import LeafletGround from './LeafletGround';
import LeafletMark from './LeafletMark';

const COLOURS = {
  '--card': palette.card,
  '--ink': palette.ink,
  '--quiet-ink': palette.quietInk,
  '--hairline': palette.hairline,
  '--outline': palette.outline,
  '--typeface': typefaces.strong,
};

export default function LeafletMap({ pins, box, onMark, onPlace, onMove, embedded }) {
  const element = useRef(null);
  const map = useRef(null);
  const fitting = useRef(false);
  const [view, setView] = useState(null);
  const marks = useMarks(pins, view);

  const place = useEffectEvent(({ latlng }) => onPlace?.(latlng.wrap()));
  const fit = useEffectEvent(() => {
    if (!box) return;
    // Leaflet reports this move as it does the user's.
    fitting.current = true;
    map.current.fitBounds(
      [
        [box.south, box.west],
        [box.north, box.east],
      ],
      { animate: false },
    );
    fitting.current = false;
  });
  const noteMove = useEffectEvent(() => fitting.current || onMove?.());
  const resize = useEffectEvent(() => {
    map.current.invalidateSize();
    // A map that does not report moves cannot tell whether a fit would undo one.
    if (onMove) fit();
  });

  useEffect(() => {
    // Inside a page, the wheel scrolls the page.
    const leaflet = Leaflet.map(element.current, {
      maxZoom: 20,
      zoomSnap: 0.25,
      scrollWheelZoom: !embedded,
      attributionControl: false,
      zoomAnimation: false,
    });
    Leaflet.control.scale({ imperial: false }).addTo(leaflet);
    leaflet.on('click', (event) => place(event));
    leaflet.on('movestart', () => noteMove());
    leaflet.on('moveend', () => {
      const bounds = leaflet.getBounds().pad(0.2);
      setView({
        map: leaflet,
        zoom: leaflet.getZoom(),
        box: { south: bounds.getSouth(), north: bounds.getNorth(), west: bounds.getWest(), east: bounds.getEast() },
      });
    });
    const resizing = new window.ResizeObserver(([{ contentRect }]) => contentRect.width && resize());
    resizing.observe(element.current);
    map.current = leaflet;
    return () => {
      resizing.disconnect();
      leaflet.remove();
    };
  }, [embedded]);

  const boxKey = JSON.stringify(box);
  useEffect(() => {
    fit();
  }, [boxKey, embedded]);

  return (
    <>
      <div ref={element} className="pin-map" style={COLOURS} />
      {view && <LeafletGround {...view} />}
      {marks.map((mark) => (
        <LeafletMark key={`${mark.id} ${mark.number}`} map={view.map} mark={mark} onMark={onMark} />
      ))}
    </>
  );
}

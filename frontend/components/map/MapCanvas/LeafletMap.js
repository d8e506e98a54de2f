import 'leaflet/dist/leaflet.css';
import './leaflet.css';
import Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLive } from '@/components/hooks/useLive';
import { resources } from '@/stores/resources';
import { palette, tones, typefaces } from '@/styles/tokens';
import { useMarks } from '../marks';

// Any larger, and a pin would take the taps meant for its neighbour.
const MARK_SIZE = 28;

const COLOURS = {
  '--page': palette.page,
  '--card': palette.card,
  '--ink': palette.ink,
  '--on-bright': palette.onBright,
  '--hairline': palette.hairline,
  '--outline': palette.outline,
  '--typeface': typefaces.strong,
};

// Leaflet takes a string for HTML, so text is always handed over as an element.
const textElement = (textContent, className = '') =>
  Object.assign(document.createElement('span'), { textContent, className });

function markerFor(mark) {
  const html = textElement(mark.count ?? '', (mark.count && 'crowd') || (mark.person && 'person') || '');
  html.classList.toggle('hollow', Boolean(mark.approximate));
  html.style.setProperty('--tone', tones[mark.tone][mark.count ? 'ink' : 'solid']);
  html.style.setProperty('--halo', tones[mark.tone].edge);
  const icon = Leaflet.divIcon({ html, className: 'mark', iconSize: [MARK_SIZE, MARK_SIZE] });
  return Leaflet.marker(mark, { icon, opacity: mark.dimmed ? 0.5 : 1, zIndexOffset: mark.person ? 1000 : 0 })
    .bindTooltip(textElement(mark.label))
    .on('add', ({ target }) => target.getElement().setAttribute('aria-label', mark.label));
}

export default function LeafletMap({ pins, box, onMark, onPlace, onMove, embedded }) {
  const element = useRef(null);
  const map = useRef(null);
  const fitting = useRef(false);
  const markers = useRef(new Map());
  const [view, setView] = useState(null);
  const marks = useMarks(pins, view);
  const { tileUrl, tileCredit } = useLive(resources.settings).data ?? {};

  const place = useEffectEvent(({ latlng }) => onPlace?.(latlng.wrap()));
  const open = useEffectEvent((id) => onMark(marks.find((mark) => mark.id === id)));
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
        zoom: leaflet.getZoom(),
        box: { south: bounds.getSouth(), north: bounds.getNorth(), west: bounds.getWest(), east: bounds.getEast() },
      });
    });
    const resizing = new window.ResizeObserver(([{ contentRect }]) => contentRect.width && resize());
    resizing.observe(element.current);
    map.current = leaflet;
    const drawn = markers.current;
    return () => {
      resizing.disconnect();
      drawn.clear();
      leaflet.remove();
    };
  }, [embedded]);

  const boxKey = JSON.stringify(box);
  useEffect(() => {
    fit();
  }, [boxKey, embedded]);

  useEffect(() => {
    if (!tileUrl) return undefined;
    const tiles = Leaflet.tileLayer(tileUrl, { maxZoom: 20, maxNativeZoom: 19 }).addTo(map.current);
    const credit = Leaflet.control
      .attribution({ prefix: false })
      .addAttribution(textElement(tileCredit).innerHTML)
      .addTo(map.current);
    return () => [tiles, credit].forEach((layer) => layer.remove());
  }, [tileUrl, tileCredit]);

  useEffect(() => {
    const wanted = new Map(marks.map((mark) => [JSON.stringify(mark), mark]));
    for (const [look, marker] of markers.current) {
      if (wanted.delete(look)) continue;
      marker.remove();
      markers.current.delete(look);
    }
    for (const [look, mark] of wanted) {
      const onKey = ({ originalEvent }) => originalEvent.key === 'Enter' && open(mark.id);
      markers.current.set(
        look,
        markerFor(mark)
          .on({ click: () => open(mark.id), keypress: onKey })
          .addTo(map.current),
      );
    }
  }, [marks]);

  return <div ref={element} className="pin-map" style={COLOURS} />;
}

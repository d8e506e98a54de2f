.leaflet-container.pin-map {
  position: absolute;
  inset: 0;
  font-family: var(--typeface);
  /* Without tiles, a grid shows that this is a map. */
  background:
    linear-gradient(var(--hairline) 1px, transparent 1px) 0 0 / 40px 40px,
    linear-gradient(90deg, var(--hairline) 1px, transparent 1px) 0 0 / 40px 40px;
}
.pin-map .leaflet-bar a,
.pin-map .leaflet-control-scale-line,
.pin-map .leaflet-control-attribution,
.pin-map .leaflet-tooltip {
  border-color: var(--outline);
  background: var(--card);
  color: var(--ink);
  text-shadow: none;
}
.pin-map.leaflet-touch .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}
.pin-map .mark > div {
  position: absolute;
  top: 50%;
  left: 50%;
  width: max-content;
  transform: translate(-50%, -50%);
}
.pin-map .crowd > div,
.pin-map .crowd > div * {
  pointer-events: none;
}
.pin-map .flag > div {
  top: 4px;
  height: 24px;
  transform: translateX(-50%);
}
/* The stem hangs over a job's pin, and must not take its taps. */
.pin-map .flag > div * {
  pointer-events: none;
}
.pin-map .town {
  overflow: hidden;
  color: var(--quiet-ink);
  font-size: 13px;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

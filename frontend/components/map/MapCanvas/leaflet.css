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
.pin-map .mark {
  display: grid;
  place-items: center;
}
.pin-map .mark > span {
  display: grid;
  place-items: center;
  min-width: 14px;
  height: 14px;
  border: 2px solid var(--page);
  border-radius: 99px;
  background: var(--tone);
  color: var(--on-bright);
}
.pin-map .mark > .crowd {
  min-width: 30px;
  height: 30px;
}
.pin-map .mark > .person {
  min-width: 20px;
  height: 20px;
  border: 3px solid var(--ink);
  box-shadow: 0 0 0 8px var(--halo);
}
.pin-map .mark > .hollow {
  border: 3px solid var(--tone);
  background: none;
}

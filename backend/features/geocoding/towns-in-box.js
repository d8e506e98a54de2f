import { readTownList } from './town-list.js';

const CELLS_ACROSS = 10;

let atlas;

async function loadAtlas() {
  const [names, lats, lngs] = [[], [], []];
  for await (const towns of readTownList()) {
    for (const { name, lat, lng } of towns) {
      names.push(name);
      lats.push(Number(lat));
      lngs.push(Number(lng));
    }
  }
  return { names, lats, lngs };
}

/** The list gives no sizes to rank towns by. So each cell of a grid over the box names the one nearest its middle. */
export async function townsInBox({ south, north, west, east }) {
  const { names, lats, lngs } = await (atlas ??= loadAtlas());
  const cells = new Map();
  for (let at = 0; at < names.length; at += 1) {
    if (lats[at] < south || lats[at] >= north || lngs[at] < west || lngs[at] >= east) continue;
    const row = ((lats[at] - south) / (north - south)) * CELLS_ACROSS;
    const column = ((lngs[at] - west) / (east - west)) * CELLS_ACROSS;
    const cell = Math.floor(row) * CELLS_ACROSS + Math.floor(column);
    const offCentre = (row - Math.floor(row) - 0.5) ** 2 + (column - Math.floor(column) - 0.5) ** 2;
    if (offCentre < (cells.get(cell)?.offCentre ?? Infinity)) cells.set(cell, { at, offCentre });
  }
  return [...cells.values()].map(({ at }) => ({ name: names[at], lat: lats[at], lng: lngs[at] }));
}

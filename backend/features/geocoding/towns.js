import { countryNames, regionNames } from './regions.js';
import { readTownList } from './town-list.js';
import { nameOf, STREET_TYPES, without } from './words.js';

const LONGEST_NAME = 5;

let shelves;
const shelfOf = (name) => name.slice(0, 2);

/** On first use, the towns become lines of text on shelves by their first letters. */
async function loadShelves() {
  const lines = new Map();
  for await (const towns of readTownList()) {
    for (const town of towns) {
      const name = nameOf(town.name);
      if (!lines.has(shelfOf(name))) lines.set(shelfOf(name), []);
      lines.get(shelfOf(name)).push([name, town.country, town.admin1, town.lat, town.lng].join('|'));
    }
  }
  return new Map([...lines].map(([shelf, towns]) => [shelf, Buffer.from(`\n${towns.join('\n')}\n`)]));
}

function* townsNamed(shelf, name) {
  const start = `\n${name}|`;
  for (let at = shelf.indexOf(start); at >= 0; at = shelf.indexOf(start, at + 1)) {
    const [, country, region, lat, lng] = shelf.toString('utf8', at, shelf.indexOf('\n', at + 1)).split('|');
    yield { name, country, region: `${country}.${region}`, lat: Number(lat), lng: Number(lng) };
  }
}

/** Every run of words that could be a town's name. In “Lagos Road”, Lagos is not. */
function* namesIn(words) {
  for (let start = 0; start < words.length; start += 1)
    for (let end = Math.min(words.length, start + LONGEST_NAME); end > start; end -= 1)
      if (!STREET_TYPES.has(words[end])) yield words.slice(start, end).join(' ');
}

/**
 * The namesakes that explain most words of `parts`. A town outside the `home` country counts only where its region
 * or country was typed too, or nothing else was.
 */
export async function findTowns(parts, home) {
  const words = parts.flat().filter((word) => !/\d/.test(word));
  if (!words.length) return [];
  const index = await (shelves ??= loadShelves());
  let best = { score: 0, towns: [] };
  for (const name of new Set(parts.flatMap((part) => [...namesIn(part)]))) {
    const others = without(words, [name]);
    for (const town of townsNamed(index.get(shelfOf(name)) ?? Buffer.alloc(0), name)) {
      const unexplained = without(others, [...regionNames(town.region), ...countryNames(town.country)]).length;
      const isHome = town.country === home;
      if (!isHome && unexplained > 0 && unexplained === others.length) continue;
      const score = 2 * (words.length - unexplained) + Number(isHome);
      if (score > best.score) best = { score, towns: [town] };
      else if (score === best.score && name === best.towns[0]?.name) best.towns.push(town);
    }
  }
  return best.towns;
}

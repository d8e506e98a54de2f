import sql from 'sql-template-tag';
import { metresBetween, Refusal } from '#rules';
import { aliasesOfRegion, countryNames, countryOf } from './regions.js';
import { findTowns } from './towns.js';
import { parseAddress } from './typed-address.js';
import { mentions, qualifiesStreet, without } from './words.js';

// Points of one address that lie further apart than this are different buildings.
const ONE_HOUSE_M = 50;
const ONE_TOWN_M = 25_000;
const MOST_STRETCHES = 50;

const centreOf = ({ south, north, west, east }) => ({ lat: (south + north) / 2, lng: (west + east) / 2 });
const allSame = (items, keyOf) => new Set(items.map(keyOf)).size === 1;
const columnsOf = (stretches) => ['street', 'place', 'number'].map((key) => stretches.map((stretch) => stretch[key]));
const inOneTown = (stretches) => allSame(stretches, ({ town, region }) => `${town}|${region}`);
const closeTogether = (points) =>
  points.length > 0 && points.every((point) => metresBetween(point, points[0]) <= ONE_TOWN_M);

/** A stretch is a street within one town and postcode, together with the reading of the address that named it. */
async function findStretches(db, readings) {
  const rows = await db.query(sql`
    select street, json_agg(place) as places from streets
    where street = any (${readings.map(({ street }) => street)}) group by 1`);
  const places = new Map(rows.map(({ street, places }) => [street, places]));
  return readings.flatMap(({ street, number, completed, runsOn, rest }) =>
    (places.get(street) ?? []).map((place) => {
      const [town, district, region, postcode] = place.split('|');
      return { street, number, completed, runsOn, rest, place, town, district, region, postcode };
    }),
  );
}

/** In “Oak Ct” and “Main St NE” the street goes on: those words are not Connecticut and Nebraska. */
const endsStreet = ({ runsOn, town }) => !qualifiesStreet(runsOn[0]) || town.split(' ')[0] === runsOn[0];

const explainsEveryWord = ({ rest, town, district, region, postcode }, home) =>
  !without(rest, [town, district, postcode, region, ...aliasesOfRegion(region), ...countryNames(home)]).length;

/** A street of exactly the typed name goes before one that needs “Street” or “Avenue” added. */
const asTyped = (stretches) =>
  stretches.some(({ completed }) => !completed) ? stretches.filter(({ completed }) => !completed) : stretches;

/** With no town or postcode beside it, “New York” may be meant as a town, and not as the region around another. */
const mayNameOtherTown = ({ rest, town, district, region, postcode }) =>
  !mentions(rest, town) &&
  !mentions(rest, postcode) &&
  [district, region, ...aliasesOfRegion(region)].some((name) => name.length > 3 && mentions(rest, name));

async function findHouse(db, stretches, unit) {
  if (stretches.some(mayNameOtherTown)) return null;
  if (!inOneTown(stretches) || !allSame(stretches, ({ street, number }) => `${number}|${street}`)) return null;
  const [{ street, number }] = stretches;
  // “27, flat A” may be the house that the data calls 27A.
  const numbers = /^[A-Z]$/.test(unit) ? [number, number + unit] : [number];
  const [box] = await db.query(sql`
    select min(south) as south, max(north) as north, min(west) as west, max(east) as east from houses
    where street = ${street} and place = any (${stretches.map(({ place }) => place)}) and number = any (${numbers})
    having bool_or(number = ${number})`);
  const isOneHouse =
    box && metresBetween({ lat: box.south, lng: box.west }, { lat: box.north, lng: box.east }) <= ONE_HOUSE_M;
  return isOneHouse ? { ...centreOf(box), precision: 'house' } : null;
}

/** On each stretch, the house whose number is nearest to the typed one. The nearest of all comes first. */
async function pointsAlong(db, stretches) {
  if (!stretches.length || stretches.length > MOST_STRETCHES) return [];
  const [streets, places, numbers] = columnsOf(stretches);
  const rows = await db.query(sql`
    select s.at, h.*
    from unnest(${streets}::text[], ${places}::text[], ${numbers}::text[]) with ordinality s (street, place, number, at),
      lateral (select south as lat, west as lng,
                 abs(substring(number from '[0-9]{1,9}')::int - substring(s.number from '[0-9]{1,9}')::int) as gap
               from houses where street = s.street and place = s.place order by gap limit 1) h
    order by gap, at`);
  return rows.map(({ at, lat, lng }) => ({ town: stretches[at - 1].town, lat, lng }));
}

const centreOn = (points, precision) =>
  closeTogether(points) ? { lat: points[0].lat, lng: points[0].lng, precision } : null;

/** For an address with words that the data does not bear out: the street in the typed town, or else that town. */
async function findNearby(db, stretches, towns) {
  const liesIn = (point, town) => (!point.town || point.town === town.name) && metresBetween(point, town) <= ONE_TOWN_M;
  const plausible = stretches.filter(
    ({ rest, town, postcode }) => mentions(rest, town) || mentions(rest, postcode) || (!town && towns.length),
  );
  const points = await pointsAlong(db, asTyped(plausible));
  const inTown = points.filter((point) => !towns.length || towns.some((town) => liesIn(point, town)));
  return centreOn(inTown, 'street') ?? centreOn(towns, 'town');
}

/** `{ lat, lng, precision }`. It is `house` only where the data bears out every typed word, for one house alone. */
export async function geocode(platform, account, address) {
  const db = platform.db.as(account);
  const home = countryOf(account.timeZone);
  const { readings, unit, townParts } = parseAddress(address);
  const stretches = (await findStretches(db, readings)).filter(endsStreet);
  const exact = asTyped(stretches.filter((stretch) => explainsEveryWord(stretch, home)));
  // A bare “Ikeja” is the town, even where there is an Ikeja Road.
  const onStreet = exact.filter(({ number, completed }) => number || !completed);
  const found =
    (await findHouse(db, onStreet, unit)) ??
    centreOn(await pointsAlong(db, onStreet), 'street') ??
    (await findNearby(db, stretches, await findTowns(townParts, home)));
  if (found) return found;
  throw new Refusal('not_found', 'That address was not found. Check its street and town, or place the pin by hand.');
}

import { convert } from 'geo-coordinates-parser';
import { OpenLocationCode } from 'open-location-code';
import { isNowhere, NOWHERE_RULE } from './evidence.js';
import { plainText } from './text.js';

const LONGEST_PLACE = 2000;
const DECIMALS = 7;
const PROBLEMS = {
  unread: 'Type coordinates like 6.6018, 3.3515, or paste a map link or a full plus code.',
  half: 'A pin needs both coordinates.',
  range: 'The latitude is a number from -90 to 90, and the longitude from -180 to 180.',
  shortLink: 'A short link holds no coordinates. Open it, and copy the full link or the coordinates.',
  link: 'This link does not hold the coordinates of one place. Open it, and copy them from the map.',
  shortCode: 'This plus code is too short to place a pin. A full one looks like 6FR5J922+PH.',
};

const degrees = (sides) => `([${sides}])? ?([+-]?\\d{1,3}(?:[.,]\\d+)?) ?[°º]? ?([${sides}])?`;
const DECIMAL_PAIR = new RegExp(`^${degrees('NS')}( ?[,;/] ?| )${degrees('EW')}$`, 'i');
const ONE_COORDINATE = new RegExp(`^${degrees('NSEW')}$`, 'i');
const HAS_MINUTES = /\d ?[°º] ?\d.*\d ?[°º] ?\d|^(?:[NS] ?)?\d+ \d+[ .]\d.* \d+ \d+[ .]\d/i;
const PLUS_CODE = /(?:^|[\s/=])([2-9CFGHJMPQRVWX0]{4,8}\+[2-9CFGHJMPQRVWX]*)(?![^\s,&/])/i;

const LINK = /https?:\/\/|\bgeo:|\b[a-z]+\.[a-z]{2,}\//i;
const SHORT_LINK = /goo\.gl\/|g\.co\/|osm\.org\/go\/|maps\.apple\/p\/|waze\.com\/ul\/h|bit\.ly\//i;
const NUMBER = '(-?\\d{1,3}(?:\\.\\d+)?)';
const PAIR = `${NUMBER}[,~][ +]*${NUMBER}(?!\\.?\\w)`;
const toPattern = (source) => new RegExp(source, 'i');
const MARKED_POINTS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `(?:/place/|/search/|geo:)${PAIR}`,
  `[?&]ll=${PAIR}`,
].map(toPattern);
const NAMED_PLACE = /(?:\/(?:place|search)\/|[?&](?:q|query|destination|daddr)=)([^/?&#@]+)/i;
const VIEW_CENTRES = [`(?:[?&](?:cp|center)=|/@)${PAIR}`, `#map=[\\d.]+/${NUMBER}/${NUMBER}`].map(toPattern);

const plusCodes = new OpenLocationCode();
const tidy = (typed) => plainText(typed.slice(0, LONGEST_PLACE)).replace(/\s+/g, ' ').trim();

function pointAt(lat, lng) {
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return { problem: PROBLEMS.range };
  const point = { lat: Number(lat.toFixed(DECIMALS)), lng: Number(lng.toFixed(DECIMALS)) };
  return isNowhere(point) ? { problem: NOWHERE_RULE } : { point };
}

function signed(number, side = '') {
  const value = Number(number.replace(',', '.'));
  return /[SW]/i.test(side) ? -Math.abs(value) : value;
}

// Not left to the library, which takes 6.6 N for 6°6′ and refuses whole degrees.
function readDecimals(text) {
  const match = DECIMAL_PAIR.exec(text.replace(/^[([] ?| ?[)\]]$/g, ''));
  if (!match) return null;
  const [, latBefore, lat, latAfter, gap, lngBefore, lng, lngAfter] = match;
  // “6,6018” and “6 36” are each one coordinate.
  const isOne = gap === ',' ? !/\..*,|,.*\.|,.*,.*,|[NS]/i.test(text) : gap === ' ' && !/[.,]/.test(lat) && !latAfter;
  return isOne ? null : pointAt(signed(lat, latBefore ?? latAfter), signed(lng, lngBefore ?? lngAfter));
}

function readMinutes(text) {
  if (!HAS_MINUTES.test(text)) return null;
  try {
    const read = convert(text, DECIMALS);
    // The library loses the sign of -0°.
    const [lat, lng] = [
      /^-/.test(text) ? -Math.abs(read.decimalLatitude) : read.decimalLatitude,
      /.-\d/.test(text) ? -Math.abs(read.decimalLongitude) : read.decimalLongitude,
    ];
    return pointAt(lat, lng);
  } catch {
    return null;
  }
}

function readPlusCode(text) {
  const code = PLUS_CODE.exec(text)?.[1];
  if (!code || !plusCodes.isValid(code)) return null;
  // A code that ends at its plus sign is an area of 275 m or more.
  if (!plusCodes.isFull(code) || code.endsWith('+')) return { problem: PROBLEMS.shortCode };
  const { latitudeCenter, longitudeCenter } = plusCodes.decode(code);
  return pointAt(latitudeCenter, longitudeCenter);
}

function pointIn(link, patterns) {
  const [, lat, lng] = patterns.map((pattern) => pattern.exec(link)).find(Boolean) ?? [];
  return lat ? pointAt(Number(lat), Number(lng)) : null;
}

function readLink(text) {
  if (!LINK.test(text)) return null;
  if (SHORT_LINK.test(text)) return { problem: PROBLEMS.shortLink };
  // A route has two ends, and its view is centred on neither.
  const link = text.replace(/%(2[027BC]|3A|7E|C2%B0)/gi, decodeURIComponent).replace(/\/dir\/[^?].*/, '');
  // The middle of the view may lie streets or towns away from a place that the link names or searches for.
  const [, named] = NAMED_PLACE.exec(link) ?? [];
  const unmarked = named ? readMinutes(named.replaceAll('+', ' ')) : pointIn(link, VIEW_CENTRES);
  return pointIn(link, MARKED_POINTS) ?? readPlusCode(link) ?? unmarked ?? { problem: PROBLEMS.link };
}

const recognise = (text) => readLink(text) ?? readPlusCode(text) ?? readDecimals(text) ?? readMinutes(text);

/** Reads coordinates, a map link or a plus code. Gives `{ point }` or `{ problem }`. */
export const readPlace = (typed) => recognise(tidy(typed)) ?? { problem: PROBLEMS.unread };

/** Reads a form's two coordinate fields, either of which may hold the whole place. Blank ones give `{}`. */
export function readPin(fields) {
  const [lat, lng] = [fields.lat, fields.lng].map(tidy);
  if (!lat && !lng) return {};
  const whole = recognise(lat) ?? recognise(lng);
  if (whole) return whole;
  if (lat && lng) return readPlace(`${lat}, ${lng}`);
  return { problem: ONE_COORDINATE.test(lat || lng) ? PROBLEMS.half : PROBLEMS.unread };
}

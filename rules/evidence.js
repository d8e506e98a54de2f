import { THRESHOLDS } from './limits.js';
import { ungrouped } from './text.js';

export const FLAG_LABELS = {
  low_accuracy: 'Low accuracy',
  far_from_address: 'Far from the address',
  mocked_location: 'Mocked location',
  account_mismatch: 'Account mismatch',
  account_reused: 'Another meter on this account',
  details_changed: 'Details changed meanwhile',
  seal_reused: 'Seal used before',
  photo_reused: 'Photo used before',
};

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees) => (degrees * Math.PI) / 180;

export function metresBetween(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Phones and spreadsheets give 0, 0 where they know no position. */
export const isNowhere = ({ lat, lng }) => lat === 0 && lng === 0;
export const NOWHERE_RULE = '0, 0 is a point in the ocean. Place the pin at the customer’s address.';

/** Account and seal numbers are compared without case or separators. */
export const withoutSeparators = (text) =>
  ungrouped(text)
    .replace(/[.,/\\_#:]/g, '')
    .toUpperCase();

export const isFarFrom = (fix, customer) =>
  !customer.approximate && metresBetween(fix, customer) > THRESHOLDS.farFromAddressM;

export const isOtherAccount = (typed, customer) => withoutSeparators(typed) !== withoutSeparators(customer.accountNo);

const JUDGED_DETAILS = ['address', 'lat', 'lng'];

/** A record is judged against `customer`, as its installer saw it. `current` is the customer now. */
export function flagsFor(record, customer, { sealSeen, photoSeen, accountSeen, current = customer }) {
  const raised = {
    low_accuracy: record.accuracyM > THRESHOLDS.lowAccuracyM,
    far_from_address: isFarFrom(record, customer),
    mocked_location: record.mocked,
    account_mismatch: isOtherAccount(record.accountNo, customer),
    account_reused: accountSeen,
    details_changed:
      isOtherAccount(current.accountNo, customer) || JUDGED_DETAILS.some((field) => current[field] !== customer[field]),
    seal_reused: sealSeen,
    photo_reused: photoSeen,
  };
  return Object.keys(FLAG_LABELS).filter((flag) => raised[flag]);
}

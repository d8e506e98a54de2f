import { openLink } from '../openLink';

/** An approximate pin may be a town's centre, so the address is the better guide. */
export function openInMaps({ lat, lng, approximate, address }) {
  const byAddress = approximate && address;
  const query = byAddress ? encodeURIComponent(address) : `${lat},${lng}`;
  return openLink(`https://www.google.com/maps/search/?api=1&query=${query}`, byAddress || `the place ${lat}, ${lng}`);
}

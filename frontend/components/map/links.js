import { openLink } from '../openLink';

export const openInMaps = ({ lat, lng }) =>
  openLink(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`, `the place ${lat}, ${lng}`);

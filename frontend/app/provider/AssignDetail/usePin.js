import { useRef, useState } from 'react';
import { useWorkspace } from '@/components/hooks/useWorkspace';

const ADVICE = {
  house: { tone: 'good', text: 'The address was found, and the pin is on it.' },
  street: { tone: 'warning', text: 'Only the street was found. Place the pin on the map.' },
  town: { tone: 'warning', text: 'Only the town was found. Place the pin on the map.' },
  none: { tone: 'warning', text: 'This address was not found. Place the pin on the map, or type its coordinates.' },
  failed: {
    tone: 'warning',
    text: 'The address could not be looked up. Place the pin on the map, or type its coordinates.',
  },
};

/** A typed coordinate: null when blank, NaN when it is no number. */
export const readCoordinate = (text) => (text.trim() ? Number(text.replace(',', '.').replace('−', '-')) : null);

export const asFields = ({ lat, lng }) => ({
  lat: String(Number(lat.toFixed(7))),
  lng: String(Number(lng.toFixed(7))),
});

/** The pin of a customer form. Only a house match sets it unasked; a looser match just centres the map. */
export function usePin(form, savedAddress) {
  const { commands } = useWorkspace();
  const [found, setFound] = useState({});
  const lookup = useRef({ address: savedAddress, done: Promise.resolve({}) });
  const wasGeocoded = useRef(false);
  const [lat, lng] = [form.values.lat, form.values.lng].map(readCoordinate);
  const point = lat !== null && lng !== null && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;

  async function geocode(address) {
    const result = await commands
      .geocode(address)
      .catch(({ status }) => ({ precision: status === 404 ? 'none' : 'failed' }));
    if (lookup.current.address !== address || lookup.current.overruled) return {};
    const isHouse = result.precision === 'house';
    // A pin that belonged to the address typed before must not stay on.
    const change = isHouse ? asFields(result) : wasGeocoded.current ? { lat: '', lng: '' } : {};
    wasGeocoded.current = isHouse;
    setFound(result);
    form.set(change);
    return change;
  }

  function setByHand(change) {
    wasGeocoded.current = false;
    lookup.current = { ...lookup.current, overruled: true, done: Promise.resolve({}) };
    setFound(({ lat, lng }) => ({ lat, lng }));
    form.set(change);
  }

  const keptOldPin = point && found.precision && found.precision !== 'house';
  return {
    point,
    centre: found.lat === undefined ? null : found,
    advice: keptOldPin
      ? { tone: 'warning', text: 'The exact address was not found. Check that the pin is still right.' }
      : ADVICE[found.precision],
    setByHand,
    /** Looks the address up if it has changed. Resolves to the change that this made to the form. */
    locate() {
      const address = form.values.address.trim();
      if (address && address !== lookup.current.address) lookup.current = { address, done: geocode(address) };
      return lookup.current.done;
    },
  };
}

import { useRef, useState } from 'react';
import { foldText, readPin, Refusal } from '@rules';
import { useWorkspace } from '@/components/hooks/useWorkspace';

const FINDINGS = {
  street: 'Only the street was found.',
  town: 'Only the town was found.',
  none: 'This address was not found.',
  failed: 'The address could not be looked up.',
};
const FOUND = { tone: 'good', text: 'The address was found, and the pin is on it.' };
const APPROXIMATE = {
  tone: 'warning',
  text: 'This pin is approximate, so the installer is sent to the address. Place it on the map to make it exact.',
};
const PLACE_IT = 'Place the pin on the map, or type its coordinates.';
const OLD_PIN = 'The pin is still at the old address. Place it anew, or keep it if it is right.';
const UNCONFIRMED = 'Not saved: the address has changed. Place the pin anew, or choose “Keep this pin” above the map.';

const asField = (degrees) => degrees.toFixed(7).replace(/\.?0+$/, '');
export const asFields = ({ lat, lng }) => ({ lat: asField(lat), lng: asField(lng) });

const sameAddress = (a = '', b = '') => foldText(a) === foldText(b);
const samePin = (a, b) => a.lat === b.lat && a.lng === b.lng;
const hasPin = ({ lat, lng }) => Boolean(lat.trim() || lng.trim());

/** A pin that was placed before any address was typed belongs to the first one. */
const pinFitsAddress = (values, saved) =>
  !values.pinAddress ||
  sameAddress(values.address, values.pinAddress) ||
  (sameAddress(values.address, saved.address) && samePin(values, saved));

function adviceOn({ precision }, point, isUnconfirmed, isApproximate) {
  const finding = FINDINGS[precision];
  if (isUnconfirmed) return { tone: 'warning', text: finding ? `${finding} ${OLD_PIN}` : OLD_PIN };
  if (point && isApproximate) return APPROXIMATE;
  if (point) return precision === 'house' ? FOUND : null;
  return finding ? { tone: 'warning', text: `${finding} ${PLACE_IT}` } : null;
}

/** The pin of a customer form. Only a house match sets it unasked, and it never outlives its address unconfirmed. */
export function usePin(form, saved) {
  const { commands } = useWorkspace();
  const [found, setFound] = useState({});
  const lookup = useRef(null);
  const { latest, set } = form;

  async function geocode(attempt) {
    const { address } = attempt;
    const result = await commands
      .geocode(address)
      .catch(({ status }) => ({ precision: status === 404 ? 'none' : 'failed' }));
    if (lookup.current !== attempt) return;
    attempt.precision = result.precision;
    setFound({ ...result, address });
    if (result.precision === 'house') set({ ...asFields(result), approximate: false, pinAddress: address });
  }

  /** Looks the address up, if this user has changed it and it has no pin of its own yet. */
  function locate() {
    const { address } = latest();
    const previous = lookup.current;
    const isSame = previous && sameAddress(previous.address, address);
    const isSettled = hasPin(latest()) && pinFitsAddress(latest(), saved);
    if (isSettled && !latest().pinAddress) set({ pinAddress: address });
    if (isSettled || !address.trim()) return undefined;
    if (isSame && previous.precision !== 'failed') return previous.done;

    // A match for what was typed before has no claim to stay.
    const { lat, lng, approximate, pinAddress } = saved;
    if (previous?.precision === 'house') set({ lat, lng, approximate, pinAddress });
    lookup.current = isSame || !sameAddress(address, saved.address) ? { address } : null;
    if (lookup.current) lookup.current.done = geocode(lookup.current);
    return lookup.current?.done;
  }

  function setByHand(change) {
    const { lat, lng, address } = latest();
    lookup.current = null;
    setFound(({ precision, ...centre }) => centre);
    set({ lat, lng, approximate: false, ...change, pinAddress: address });
  }

  async function valuesToSave() {
    const { address } = latest();
    await locate();
    const values = form.take();
    if (values.address !== address) return valuesToSave();
    const { point, problem } = readPin(values);
    if (problem) throw Refusal.ofField('lat', problem);
    if (point && values.address.trim() && !pinFitsAddress(values, saved))
      throw Refusal.ofField('pinAddress', UNCONFIRMED);
    return { ...values, lat: point?.lat, lng: point?.lng };
  }

  const { point } = readPin(form.values);
  const finding = sameAddress(found.address, form.values.address) ? found : {};
  const isUnconfirmed = Boolean(point) && !pinFitsAddress(form.values, saved);
  return {
    point,
    centre: found.lat === undefined ? null : found,
    advice: adviceOn(finding, point, isUnconfirmed, form.values.approximate),
    isUnconfirmed,
    lookupFailed: finding.precision === 'failed',
    /** A field's text. While the other field holds the whole place, this one shows its part of it. */
    textOf(name) {
      const { point: whole } = readPin({ ...form.values, [name]: '' });
      return whole ? asField(whole[name]) : form.values[name];
    },
    locate,
    setByHand,
    keep: () => setByHand({ approximate: latest().approximate }),
    /** Takes a street's or town's place as the pin. It is there only while the address has no pin of its own. */
    approximate:
      finding.lat !== undefined &&
      (!point || isUnconfirmed) &&
      (() => setByHand({ ...asFields(finding), approximate: true })),
    /** Writes a place that one field holds into both. */
    tidy: () => point && !samePin(asFields(point), form.values) && set(asFields(point)),
    /** The form's values, once the pin is settled. Refuses a pin that is unreadable or unconfirmed. */
    valuesToSave,
  };
}

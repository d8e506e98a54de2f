import { ungrouped } from './text.js';

/** A serial as it is stored: upper case, without the spaces and hyphens printed on a meter's face. */
export const normaliseSerial = (text) => ungrouped(text).toUpperCase();

export const isSerial = (normalised) => /^[A-Z0-9]{6,20}$/.test(normalised);

export const SERIAL_RULE = 'A serial has 6 to 20 letters and digits.';

import { isSerial, normaliseSerial, SERIAL_RULE } from './serials.js';

/** Reads pasted text, or an array of serials, into `{ serials, duplicates, problems: [{ line, value, cause }] }`. */
export function readSerialList(input) {
  const lines = Array.isArray(input) ? input : input.split(/\r\n|[\r\n]/);
  const serials = new Set();
  const duplicates = new Set();
  const problems = [];
  lines.forEach((value, index) => {
    const serial = normaliseSerial(value);
    if (!serial) return;
    if (!isSerial(serial)) problems.push({ line: index + 1, value, cause: SERIAL_RULE });
    else (serials.has(serial) ? duplicates : serials).add(serial);
  });
  return { serials: [...serials], duplicates: [...duplicates], problems };
}

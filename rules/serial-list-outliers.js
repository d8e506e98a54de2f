import { shapeOf } from './serial-list-cells.js';

/** The most frequent value. A tie goes to the one that `rank` puts highest. */
function commonest(values, rank) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([a, countA], [b, countB]) => countB - countA || rank(b) - rank(a))[0] ?? [];
}

/** The valid serials that differ from the rest of their list, as one with a lost zero or an O for a 0 does. */
export function outliersOf(entries) {
  const shapes = entries.map(({ serial }) => shapeOf(serial));
  const [length] = commonest(
    shapes.map((shape) => shape.length),
    Number,
  );
  const ofLength = shapes.filter((shape) => shape.length === length);
  const [usual, count] = commonest(ofLength, (shape) => shape.replace(/A/g, '').length);
  // Some makers mix letters and digits freely, and then no pattern is usual.
  const hasPattern = count * 2 >= ofLength.length;

  function causeOf(shape) {
    if (shape.length !== length) return `This has ${shape.length} characters, where others have ${length}.`;
    if (!hasPattern || shape === usual) return null;
    const at = [...shape].findIndex((kind, index) => kind !== usual[index]);
    const [found, expected] = shape[at] === 'A' ? ['letter', 'digit'] : ['digit', 'letter'];
    return `Character ${at + 1} is a ${found}, where others have a ${expected}.`;
  }

  return entries
    .map(({ line, serial }, index) => ({ line, value: serial, cause: causeOf(shapes[index]) }))
    .filter(({ cause }) => cause);
}

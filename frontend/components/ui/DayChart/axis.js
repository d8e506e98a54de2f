const MOST_SEGMENTS = 5;
// The chart library labels an axis of one segment wrongly.
const FEWEST_SEGMENTS = 2;

/** An axis from 0 that holds `highest`, in whole steps of 1, 2 or 5 times a power of ten. */
export function axisFor(highest) {
  const least = Math.max(1, highest / MOST_SEGMENTS);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * [1, 2, 5, 10].find((factor) => factor * power >= least);
  const segments = Math.max(FEWEST_SEGMENTS, Math.ceil(highest / step));
  return { segments, top: segments * step };
}

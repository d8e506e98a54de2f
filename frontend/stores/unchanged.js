const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

/** `next`, in which every part that equals its counterpart in `previous` is that same object, and is not drawn again. */
export function keepUnchanged(previous, next) {
  if (previous === next || !isPlain(next) || next.constructor !== previous?.constructor) return next;
  const keys = Object.keys(next);
  const kept = Array.isArray(next) ? [] : {};
  for (const key of keys) kept[key] = keepUnchanged(previous[key], next[key]);
  const isEqual = (key) => key in previous && kept[key] === previous[key];
  return keys.length === Object.keys(previous).length && keys.every(isEqual) ? previous : kept;
}

/** The wait after `failures` in a row. It doubles up to `mostMs`; the jitter keeps phones from returning as one. */
export const backoffMs = (failures, firstMs, mostMs) =>
  Math.min(mostMs, firstMs * 2 ** failures) * (0.5 + Math.random() / 2);

/** Counts the taps that the page gets from now on. Gives the function that reads the count. */
export async function countTaps({ page }) {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    globalThis.addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}

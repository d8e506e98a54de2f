import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesBetween, DETAIL_PARTS, mergeDetails, NO_DETAILS } from './jobs.js';

const FIELDS = Object.keys(NO_DETAILS);
const edited = fc
  .dictionary(fc.constantFrom(...FIELDS), fc.constantFrom('a', 'b'), { maxKeys: 3 })
  .map((changes) => ({ ...NO_DETAILS, ...changes }));

test('every detail belongs to exactly one part', () => {
  expect(
    Object.values(DETAIL_PARTS)
      .flatMap(({ fields }) => fields)
      .sort(),
  ).toEqual([...FIELDS].sort());
});

test('two edits clash whoever saves first, or else both are kept whole', () => {
  const nothingIsLost = fc.property(edited, edited, (mine, theirs) => {
    const { merged, clashes } = mergeDetails(NO_DETAILS, mine, theirs);
    expect(mergeDetails(NO_DETAILS, theirs, mine).clashes).toEqual(clashes);
    const [all, ...each] = [merged, mine, theirs].map((details) => changesBetween(NO_DETAILS, details));
    if (!clashes.length) for (const changes of each) expect(all).toMatchObject(changes);
  });
  fc.assert(nothingIsLost, { seed: 20270107, numRuns: 500 });
});

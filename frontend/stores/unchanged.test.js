import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keepUnchanged } from './unchanged';

// Few names and values, so that two replies often have parts in common.
const { reply } = fc.letrec((tie) => ({
  reply: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, 0, 'text'),
    fc.array(tie('reply'), { maxLength: 2 }),
    fc.dictionary(fc.constantFrom('a', 'b'), tie('reply')),
  ),
}));
const received = (value) => JSON.parse(JSON.stringify(value));

test('the result equals the new reply, and shares its equal parts with the old', () => {
  fc.assert(
    fc.property(reply, reply, reply, (same, before, after) => {
      const [previous, next] = [before, after].map((other) => received({ same, other }));
      const kept = keepUnchanged(previous, next);
      expect(kept).toStrictEqual(next);
      expect(kept.same).toBe(previous.same);
    }),
    { seed: 1, numRuns: 500 },
  );
});

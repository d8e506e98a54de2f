import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const LACKING = [
  'crypto.randomUUID()',
  '[].toSorted()',
  'Object.groupBy([], String)',
  'new Set().union(new Set())',
  'Promise.withResolvers()',
  'AbortSignal.timeout(1)',
  'new Intl.ListFormat()',
];

test.each(['rules/sample.js', 'frontend/stores/sample.js'])('%s may not use what Hermes lacks', async (filePath) => {
  const [{ messages }] = await new ESLint().lintText([...LACKING, 'new Intl.Collator()'].join(';\n'), { filePath });
  const refused = messages.filter(({ message }) => message.includes('Hermes')).map(({ line }) => LACKING[line - 1]);
  expect(refused).toEqual(LACKING);
});

import { expect, test } from 'vitest';
import { createHeadlines } from './news';

function start(fetchWhole = async (id) => ({ text: `whole ${id}` })) {
  const shown = [];
  const { hear, stop } = createHeadlines({ fetchWhole, show: ({ text }) => shown.push(text) });
  return { shown, stop, hear: (id) => hear({ id, text: `plain ${id}` }) };
}

test('a burst of news costs two requests, and ends on the latest', async () => {
  const { hear, shown } = start();
  await Promise.all([1, 2, 3, 4].map(hear));
  expect(shown).toEqual(['whole 1', 'whole 4']);
});

test('with no answer, the plain text is shown', async () => {
  const { hear, shown } = start(() => Promise.reject(new Error('Network Error')));
  await hear(1);
  expect(shown).toEqual(['plain 1']);
});

test('an answer that comes after sign-out is shown to nobody', async () => {
  const { hear, stop, shown } = start();
  const heard = hear(1);
  stop();
  await heard;
  expect(shown).toEqual([]);
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRollout } from '#testing/rollout.js';
import { startStandIn } from '#testing/stand-in.js';

let backend;
beforeAll(async () => (backend = await startStandIn()));
afterAll(() => backend.close());

test('a pasted table is refused while a serial is damaged, and then registers only its serials', async () => {
  const { staff } = await startRollout(backend);
  const register = (second) =>
    staff.call('POST', '/batches', {
      manufacturer: 'Voltaic Works',
      reference: 'VW-42',
      model: 'VW1000',
      serials: `Batch 42\r\n\r\nS/N\tMeter No\tModel\r\n1\t="04123456784"\tVW1000\r\n2\t${second}\tVW1000\r\nTotal\t2\r\n`,
    });

  expect(await register('4.51235E+10')).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(/^Line 5, “4\.51235E\+10”: A spreadsheet has shortened/) },
  });
  expect((await register('45 1234 5678 9')).body.meterCount).toBe(2);
  const { items } = await staff.get('/meters');
  expect(items.map(({ serial }) => serial).sort()).toEqual(['04123456784', '45123456789']);
});

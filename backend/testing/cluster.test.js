import { expect, test } from 'vitest';
import { sharedRollout } from './shared-rollout.js';
import { onPostgres } from './stand-in.js';

const world = sharedRollout();

test('the tests’ PostgreSQL sorts text as en-US, and the embedded database by bytes', async () => {
  const rows = await world.backend.sql(`select word from unnest('{B,a,~,1}'::text[]) word order by word`);
  expect(rows.map(({ word }) => word).join('')).toBe(onPostgres ? '~1aB' : '1Ba~');
});

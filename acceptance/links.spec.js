import { expect, test } from './fixtures.js';

const SMALL = { viewport: { width: 360, height: 640 } };

test('a dashboard tile sets the whole filter and shows it; a tab keeps it', async ({ rollout, open }) => {
  const { serial } = await rollout.meterIn('rejected');
  const app = await open(rollout.staff, `/meters?mapOrgId=${rollout.rival.id}`, SMALL);
  await app.fill({ 'Search by serial': '999' });
  await app.tab('Dashboard');
  await app.tab('Meters');
  await expect(app.field('Search by serial')).toHaveValue('999');
  await app.tab('Dashboard');
  await app.tap(/Rejected/);
  await expect(app.field('Search by serial')).toHaveValue('');
  await expect(app.field('Company filter')).toHaveValue('');
  await expect(app.choice('Rejected')).toBeChecked();
  await expect(app.choice('Rejected')).toBeInViewport({ ratio: 1 });
  await expect(app.text(serial)).toBeVisible();
  await app.page.reload();
  await expect(app.choice('Rejected')).toBeInViewport({ ratio: 1 });
});

test('with one company, “Its meters” sets a filter that can be cleared', async ({ rollout, backend, open }) => {
  const { staff, company, rival, meterIn } = rollout;
  await backend.sql('update users set org_id = $1 where org_id = $2', [company.id, rival.id]);
  await backend.sql('delete from organisations where id = $1', [rival.id]);
  const [theirs, unallocated] = [await meterIn('allocated'), await meterIn('registered')];
  const app = await open(staff, `/companies/${company.id}`);
  await app.tap(/Its meters/);
  await expect(app.field('Company filter')).toHaveValue(company.id);
  await expect(app.text(theirs.serial)).toBeVisible();
  await expect(app.text(unallocated.serial)).toBeHidden();
  await app.field('Company filter').selectOption({ label: 'All companies' });
  await expect(app.text(unallocated.serial)).toBeVisible();
});

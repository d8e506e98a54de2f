import { expect, test } from 'vitest';
import { edit, move } from '#testing/rollout.js';
import { everyPage, sharedRollout } from '#testing/shared-rollout.js';

const world = sharedRollout();
const reworkFor = (user, query = '') => everyPage(user, `/rework?limit=1${query}`);

test('the list holds the company’s failures and rejections, each with who and why', async () => {
  const { meterIn, supervisor, staff, company, rivalSupervisor, rivalInstaller } = world;
  const [failed, rejected] = [await meterIn('failed'), await meterIn('rejected')];
  await meterIn('in_progress');
  await meterIn('failed', { supervisor: rivalSupervisor, installer: rivalInstaller });
  const expected = [
    { serial: failed.serial, installerName: 'Ife Fitter', setback: { to: 'failed', reason: 'customer_absent' } },
    { serial: rejected.serial, setback: { to: 'rejected', reason: 'The seal is not in the photo.' } },
  ];
  expect(await reworkFor(supervisor)).toMatchObject(expected);
  expect(await reworkFor(staff, `&mapOrgId=${company.id}`)).toMatchObject(expected);
  expect(await reworkFor(rivalSupervisor, `&mapOrgId=${company.id}`)).toEqual([]);
});

test('a job gives its latest reason, and whether its address has been corrected since', async () => {
  const { meterIn, supervisor, installer } = world;
  let meter = await move(supervisor, await meterIn('failed'), 'assigned', { installerId: installer.uid });
  const setbacks = async () => (await reworkFor(supervisor, `&serials=${meter.serial}`)).map(({ setback }) => setback);
  expect(await setbacks()).toEqual([]);
  meter = await move(installer, meter, 'in_progress');
  meter = await move(installer, meter, 'failed', { reason: 'address_not_found', note: 'No such close' });
  meter = await edit(supervisor, meter, { note: 'Ask at the kiosk' });
  expect(await setbacks()).toMatchObject([{ reason: 'address_not_found', note: 'No such close', placeChanged: false }]);
  await edit(supervisor, meter, { address: '41 Lantern Close, Ikeja' });
  expect(await setbacks()).toMatchObject([{ placeChanged: true }]);
});

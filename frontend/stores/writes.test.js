import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CUSTOMER, install, move } from '#testing/rollout.js';
import { refusalOf } from '#testing/shared-rollout.js';
import { sharedField } from '@/testing/field';
import { phoneOf } from '@/testing/phone';
import { clearToasts, toasts } from './toasts';

const world = sharedField();
const WRITE = /^(POST|PUT|PATCH|DELETE) \/(?!writes|jobs\/(sync|report)|auth)/;
const READS = [
  'firstMeters',
  'firstRework',
  'notification',
  'checkSerials',
  'jobsOnAccount',
  'geocode',
  'nextPendingSerial',
  'exportWork',
];
const person = () => ({ displayName: 'New Hand', email: `${randomUUID()}@people.example` });
const newest = async (user) => (await user.get('/notifications')).items[0].id;

async function refusedRecord() {
  const meter = await world.meterIn('in_progress');
  await move(world.supervisor, meter, 'assigned', { installerId: world.colleague.uid });
  await refusalOf(install(world.installer, meter));
  return (await world.supervisor.get(`/installers/${world.installer.uid}`)).refusedRecords[0].id;
}

async function waitingJob() {
  const { serial, version, jobId } = await world.meterIn('allocated');
  const meters = [{ serial, expectedVersion: version }];
  await world.supervisor.post('/corrections', { kind: 'release', reason: 'Wrong meter', meters });
  return jobId;
}

/** Each write that the app makes: who makes it, and its arguments. */
const WRITES = {
  registerBatch: ['staff', async () => [{ manufacturer: 'V', reference: '1', model: 'V', serials: ['LOST001'] }]],
  allocate: ['staff', async () => [await world.register(2), world.company.id]],
  assign: ['supervisor', async () => [[await world.meterIn('allocated')], world.installer.uid]],
  handOver: [
    'supervisor',
    async () => [[{ installerId: world.colleague.uid, meters: [await world.meterIn('assigned')] }]],
  ],
  setPlannedDate: ['supervisor', async () => [[await world.meterIn('assigned')], '2031-02-03']],
  saveCustomer: ['supervisor', async () => [(await world.meterIn('allocated')).serial, CUSTOMER]],
  review: ['staff', async () => [await world.meterIn('installed'), 'verified']],
  correct: [
    'supervisor',
    async () => [{ kind: 'unassign', reason: 'Off sick', meters: [await world.meterIn('assigned')] }],
  ],
  saveJob: ['supervisor', async () => [await waitingJob(), { ...CUSTOMER, note: 'Ring twice' }]],
  cancelJob: ['supervisor', async () => [await waitingJob(), true]],
  markChecked: ['supervisor', async () => [await refusedRecord()]],
  addCompany: ['staff', async () => [{ name: randomUUID() }]],
  changeCompany: ['staff', async () => [world.rival.id, { name: randomUUID() }]],
  setWorkingHours: ['supervisor', async () => [world.company.id, { days: [1, 2], from: '07:00', to: '15:00' }]],
  markHandled: [
    'supervisor',
    async () => [world.installer.uid, { kind: 'idle', level: 1 }, new Date(Date.now() + 3_600_000).toISOString()],
  ],
  unmarkHandled: ['supervisor', async () => [world.installer.uid, { kind: 'idle' }]],
  invite: ['supervisor', async () => [person()]],
  changeUser: ['staff', async () => [(await world.newInstaller()).uid, { role: 'map_user' }]],
  cancelInvite: ['supervisor', async () => [(await world.supervisor.post('/users', person())).uid]],
  signOutEverywhere: ['supervisor', async () => [(await world.newInstaller()).uid]],
  changeOwnSettings: ['supervisor', async () => [{ phone: '0800 555 0100' }]],
  markRead: ['supervisor', async () => [await newest(world.supervisor)]],
  markAllRead: ['supervisor', async () => [await newest(world.supervisor)]],
};

async function officeOf(who) {
  const phone = await phoneOf(world.backend, world[who]);
  await expect.poll(phone.isRegistered).toBe(true);
  await expect.poll(phone.connection).toBe('live');
  return phone;
}

test('every command is accounted for here', async () => {
  const { commands } = (await officeOf('staff')).workspace();
  expect(Object.keys(commands).sort()).toEqual([...Object.keys(WRITES), ...READS].sort());
});

test.each(Object.keys(WRITES))('%s goes through once, and says so, when its reply is lost', async (name) => {
  const [who, prepare] = WRITES[name];
  const args = await prepare();
  const { commands } = (await officeOf(who)).workspace();
  const { switchboard } = world.backend;
  const before = switchboard.requests.length;
  switchboard.loseReply(WRITE);
  switchboard.loseReply(/settle/);
  clearToasts();
  await commands[name](...args);
  expect(toasts.getState().news.text).toMatch('your change went through');
  const lines = switchboard.requests.slice(before).map(({ line }) => line);
  expect(lines.filter((line) => WRITE.test(line))).toHaveLength(1);
  expect(lines.filter((line) => line.includes('settle'))).toHaveLength(2);
});

test('an outcome stays open for as long as the signal is gone, and is then told', async () => {
  const phone = await officeOf('staff');
  const { commands, writes } = phone.workspace();
  const outcome = commands.addCompany({ name: 'Never Sent' }).catch(({ message }) => message);
  phone.signal.lose();
  await expect.poll(() => [writes.store.getState().unanswered, phone.connection()]).toEqual([1, 'offline']);
  await expect(commands.addCompany({ name: 'Not Tried' })).rejects.toThrow('no connection, so nothing was changed');
  phone.signal.regain();
  expect(await outcome).toMatch('did not reach the server, so nothing was changed');
});

test('a move that stops part-way says how far it got', async () => {
  const { staff, supervisor, installer, company } = world;
  const serials = [...(await world.register(500)), ...(await world.register(20))];
  const { items: meters } = await staff.post('/allocations', { serials: serials.slice(0, 500), mapOrgId: company.id });
  for (const { serial } of meters) await supervisor.put(`/meters/${serial}/customer`, CUSTOMER);
  const { commands } = (await officeOf('supervisor')).workspace();
  const all = serials.map((serial) => ({ serial, version: 2 }));
  await expect(commands.assign(all, installer.uid)).rejects.toThrow(
    /^500 meters went through. For the other 20 meters: /,
  );
});

test('a handover that stops at one taker says how far it got', async () => {
  const { meterIn, colleague, rivalInstaller } = world;
  const { commands } = (await officeOf('supervisor')).workspace();
  const shares = [
    { installerId: colleague.uid, meters: [await meterIn('assigned')] },
    { installerId: rivalInstaller.uid, meters: [await meterIn('assigned'), await meterIn('assigned')] },
  ];
  await expect(commands.handOver(shares)).rejects.toThrow(/^1 meter went through. For the other 2 meters: /);
});

test('“offline since” is the last contact, also after the app is reopened', async () => {
  const phone = await officeOf('staff');
  const since = () => phone.workspace().connection.store.getState().offlineSince;
  phone.signal.lose();
  await expect.poll(since).toBeTruthy();
  const lostAt = since();
  await phone.restart();
  await expect.poll(since).toBe(lostAt);
});

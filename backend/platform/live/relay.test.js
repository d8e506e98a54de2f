import { describe, expect, test } from 'vitest';
import { CLOSE_CODES, LIMITS } from '#rules';
import { caller } from '#testing/caller.js';
import { runSql } from '#testing/cluster.js';
import { newInstallation } from '#testing/installation.js';
import { move, startRollout } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';
import { LISTENER_NAME } from './relay.js';

/** The rollout's people call the `near` process. `afar(person)` is the same person calling the `far` one. */
async function twoProcesses() {
  const installation = await newInstallation({ PORT: '0' });
  const [near, far] = await Promise.all([installation.start(), installation.start()]);
  const rollout = await startRollout(near);
  const { supervisor, installer } = rollout;
  return {
    ...rollout,
    installation,
    far,
    afar: ({ accessToken }) => caller(far.url, accessToken),
    installerIsOnline: async () => (await supervisor.get(`/installers/${installer.uid}`)).presence.online,
  };
}

const heardOf = (listener) => listener.ofType('meter.updated').map(({ serial, status }) => `${serial} ${status}`);

describe.runIf(onPostgres)('two processes on one database', () => {
  test('pass every event once, in order, to the entitled only', async () => {
    const { staff, supervisor, rivalSupervisor, rival, company, register, meterIn, afar } = await twoProcesses();
    const watchers = [await supervisor.listen(), await afar(supervisor).listen()];
    const outsider = await afar(rivalSupervisor).listen();

    const serials = await register(LIMITS.metersPerRequest);
    await staff.post('/allocations', { serials, mapOrgId: company.id });
    const meter = await meterIn('allocated');
    await afar(staff).post('/allocations', { serials: await register(1), mapOrgId: rival.id });
    const [last] = await register(1);
    await staff.post('/allocations', { serials: [last], mapOrgId: rival.id });

    // The customer edit is the meter's second event.
    const expected = [...serials, meter.serial, meter.serial].map((serial) => `${serial} allocated`);
    for (const watcher of watchers) await expect.poll(() => heardOf(watcher)).toEqual(expected);
    await expect.poll(() => heardOf(outsider)).toContain(`${last} allocated`);
    expect(heardOf(outsider)).toHaveLength(2);
  });

  test('share presence and disabling', async () => {
    const { staff, supervisor, installer, afar, installerIsOnline } = await twoProcesses();
    const watching = await supervisor.listen();
    const phone = await afar(installer).listen();
    await expect.poll(installerIsOnline).toBe(true);
    await expect.poll(() => watching.frames).toContainEqual({ type: 'installer.updated', uid: installer.uid });

    await staff.patch(`/users/${installer.uid}`, { status: 'disabled' });
    expect((await afar(installer).call('GET', '/meters')).status).toBe(401);
    expect(await phone.closed).toBe(CLOSE_CODES.notSignedIn);
    await expect.poll(installerIsOnline).toBe(false);
  });

  test('catch up on what happened while their listeners were cut off', async () => {
    const { installation, staff, supervisor, installer, colleague, meterIn, afar } = await twoProcesses();
    const meter = await meterIn('assigned');
    const watching = await afar(supervisor).listen();
    const phone = await afar(colleague).listen();
    const database = new URL(installation.env.DATABASE_URL).pathname.slice(1);
    const asAdmin = (text) => runSql(process.env.TEST_POSTGRES_URL, text);
    const listeners = `from pg_stat_activity where datname = '${database}' and application_name = '${LISTENER_NAME}'`;

    // Connections that are open stay, so the pools go on working while the listeners cannot return.
    await Promise.all([1, 2, 3, 4].map(() => staff.get('/dashboard')));
    await asAdmin(`alter database ${database} allow_connections false`);
    await asAdmin(`select pg_terminate_backend(pid) ${listeners}`);
    await expect.poll(() => watching.ofType('resync')).not.toEqual([]);
    await expect.poll(() => staff.patch(`/users/${colleague.uid}`, { status: 'disabled' })).toBeTruthy();
    const resyncs = watching.ofType('resync').length;
    await asAdmin(`alter database ${database} allow_connections true`);

    expect(await phone.closed).toBe(CLOSE_CODES.notSignedIn);
    await expect.poll(() => watching.ofType('resync').length).toBeGreaterThan(resyncs);
    await expect.poll(() => asAdmin(`select ${listeners} and state = 'idle' and query <> ''`)).toHaveLength(2);
    await move(installer, meter, 'in_progress');
    await expect.poll(() => heardOf(watching)).toContain(`${meter.serial} in_progress`);
  });

  test('notice when one is killed: its installers go offline, and everybody resyncs', async () => {
    const { supervisor, installer, far, meterIn, afar, installerIsOnline } = await twoProcesses();
    await afar(installer).listen();
    await expect.poll(installerIsOnline).toBe(true);
    const watching = await supervisor.listen();

    await far.stop('SIGKILL');
    await expect.poll(installerIsOnline, { timeout: 60_000, interval: 250 }).toBe(false);
    await expect.poll(() => watching.ofType('resync')).not.toEqual([]);
    const { serial } = await meterIn('assigned');
    await expect.poll(() => heardOf(watching)).toContain(`${serial} assigned`);
  });
});

import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { describe, expect, test } from 'vitest';
import { CLOSE_CODES } from '#rules';
import { caller } from '#testing/caller.js';
import { createDatabase, freePort, runSql } from '#testing/cluster.js';
import { newInstallation, refusedWith } from '#testing/installation.js';
import { startRollout } from '#testing/rollout.js';
import { onPostgres } from '#testing/stand-in.js';

test('a stop finishes the request in flight, tells sockets to come back, and exits cleanly', async () => {
  const installation = await newInstallation();
  const server = await installation.start();
  const { staff } = await startRollout(server);
  const watching = await staff.listen();
  const request = http.request(`${server.url}/organisations`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${staff.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const stopped = server.stop();
  expect(await watching.closed).toBe(CLOSE_CODES.restarting);
  const [response] = await once(request.end(JSON.stringify({ name: 'Latecomer Meters' })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);

  expect(await installation.sql('select from server_processes')).toEqual([]);
  await installation.start();
  expect((await staff.get('/organisations')).items.map(({ name }) => name)).toContain('Latecomer Meters');
});

test('a database that a later release has migrated is refused', async () => {
  const installation = await newInstallation();
  await (await installation.start()).stop();
  await installation.sql(`insert into migrations (name, run_on) values ('999_later', now())`);
  expect(await installation.run(['start'])).toEqual(refusedWith('database is newer than this release'));
});

test('a bad setting and a port in use are named', async () => {
  const [first, second] = [await newInstallation(), await newInstallation()];
  expect(await first.run(['start'], { PORT: 'eighty' })).toEqual(refusedWith('PORT: '));
  await first.start();
  expect(await second.run(['start'], { PORT: first.env.PORT })).toEqual(refusedWith('EADDRINUSE'));
});

describe.skipIf(onPostgres)('on the embedded database', () => {
  test('a second server on one DATA_DIR is refused until the first is dead', async () => {
    const installation = await newInstallation();
    const first = await installation.start();
    expect(await installation.run(['start'], { PORT: '0' })).toEqual(refusedWith('Another process is using'));
    expect(await caller(first.url).get('/health')).toEqual({ status: 'ready' });
    await first.stop('SIGKILL');
    expect(await caller((await installation.start()).url).get('/health')).toEqual({ status: 'ready' });
  });

  test('a DATA_DIR that cannot be a folder is named', async () => {
    const installation = await newInstallation();
    fs.writeFileSync(installation.env.DATA_DIR, '');
    expect(await installation.run(['start'])).toEqual(refusedWith('Check DATA_DIR'));
  });
});

describe.runIf(onPostgres)('on PostgreSQL', () => {
  test('processes that start together migrate once, and print one set-up link', async () => {
    const installation = await newInstallation({ PORT: '0' });
    const servers = await Promise.all([1, 2, 3, 4].map(() => installation.start()));
    expect(new Set(servers.map((server) => server.setupToken())).size).toBe(1);
    const ran = await installation.sql('select name from migrations order by id');
    expect(ran.map(({ name }) => `${name}.sql`)).toEqual(fs.readdirSync(new URL('../migrations', import.meta.url)));
  });

  test('an unreachable database is named without its password', async () => {
    const place = `127.0.0.1:${await freePort()}/meters`;
    const result = await (await newInstallation({ DATABASE_URL: `postgres://it:hunter2@${place}` })).run(['start']);
    expect(result).toEqual(refusedWith(`Cannot open the database at ${place}.*ECONNREFUSED`));
    expect(result.output).not.toContain('hunter2');
  });

  test('an owner who may not make roles is told so', async () => {
    const url = await createDatabase(process.env.TEST_POSTGRES_URL);
    await runSql(process.env.TEST_POSTGRES_URL, `alter role ${new URL(url).username} nocreaterole`);
    expect(await (await newInstallation({ DATABASE_URL: url })).run(['start'])).toEqual(refusedWith('CREATEROLE'));
  });
});

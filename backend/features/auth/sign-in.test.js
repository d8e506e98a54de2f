import { describe, expect, test } from 'vitest';
import { MINUTE } from '#rules';
import { caller, pkcePair, signIn } from '#testing/caller.js';
import { refusalOf, sharedRollout, statusesOf } from '#testing/shared-rollout.js';
import { startStandIn } from '#testing/stand-in.js';

const world = sharedRollout();
const WRONG_CODE = { status: 401, code: 'wrong_code' };

async function askForCode(email = world.installer.email) {
  const { codeVerifier, codeChallenge } = pkcePair();
  const answer = await world.anyone.call('POST', '/auth/code', { email, codeChallenge });
  const code = world.backend.codeFor(email);
  return {
    answer: [answer.status, answer.body],
    code,
    check: (more) => world.anyone.post('/auth/check', { email, code, codeChallenge, ...more }),
    logIn: (more) => world.anyone.post('/auth/login', { email, code, codeVerifier, ...more }),
  };
}

describe('a mailed code', () => {
  test('works once, also when sent several times at once; checking does not spend it', async () => {
    const { check, logIn, code } = await askForCode();
    await check({ code: `${code.slice(0, 4)} ${code.slice(4)}`, email: ` ${world.installer.email.toUpperCase()}` });
    expect(await statusesOf([logIn(), logIn(), logIn()])).toEqual([200, 401, 401]);
  });

  test('lasts ten minutes', async () => {
    const { check, logIn } = await askForCode();
    world.backend.setClock(Date.now() + 8 * MINUTE);
    await check();
    world.backend.setClock(Date.now() + 10 * MINUTE + 1000);
    expect(await refusalOf(logIn())).toMatchObject(WRONG_CODE);
  });

  test('survives four wrong guesses and not five, by either route', async () => {
    const { check, logIn } = await askForCode();
    await statusesOf([check, check, logIn, logIn].map((guess) => guess({ code: 'wrong' })));
    await check();
    await refusalOf(check({ code: 'wrong' }));
    expect(await refusalOf(logIn())).toMatchObject(WRONG_CODE);
  });

  test('is bound to its challenge and its address', async () => {
    const { logIn } = await askForCode();
    expect(await refusalOf(logIn({ codeVerifier: pkcePair().codeVerifier }))).toMatchObject(WRONG_CODE);
    expect(await refusalOf(logIn({ email: world.staff.email }))).toMatchObject(WRONG_CODE);
    expect(await logIn()).toHaveProperty('accessToken');
  });

  test('reveals that an account is missing only after the proof', async () => {
    const { answer, logIn } = await askForCode('stranger@people.example');
    expect(answer).toEqual((await askForCode()).answer);
    expect(await refusalOf(logIn({ code: 'wrong' }))).toMatchObject(WRONG_CODE);
    expect(await refusalOf(logIn())).toMatchObject({ status: 403, message: 'Account not activated' });
  });
});

describe('the sign-in page', () => {
  const open = (redirect, state = 'x', path = '/auth/authorize') => {
    const challenge = { code_challenge: pkcePair().codeChallenge, code_challenge_method: 'S256' };
    return world.anyone.call('GET', `${path}?${new URLSearchParams({ redirect_uri: redirect, state, ...challenge })}`);
  };

  test('opens for the app, leaves no cookie and repeats nothing from its address', async () => {
    const inBrowser = `${world.backend.url}/app/signed-in`;
    for (const redirect of ['metertracker://signed-in', inBrowser, inBrowser.replace('127.0.0.1', 'localhost')]) {
      const { status, headers, body } = await open(redirect, '"><b>marked');
      expect([status, headers.get('set-cookie')]).toEqual([200, null]);
      expect(String(body)).not.toContain('marked');
    }
  });

  test('opens for no other redirect', async () => {
    const { url } = world.backend;
    for (const redirect of ['https://other.example/app/signed-in', `${url}@other.example/app/signed-in`, `${url}/app`])
      expect((await open(redirect)).status).toBe(422);
  });

  test('cannot be opened as a file, past the check of its redirect', async () => {
    for (const file of ['sign-in.html', 'sign-in%2Ehtml', '.%2Fsign-in.html', 'setup.html'])
      expect((await open('https://other.example', 'x', `/pages/${file}`)).status, file).toBe(404);
    for (const file of ['sign-in.js', 'page.css'])
      expect((await world.anyone.call('GET', `/pages/${file}`)).status).toBe(200);
  });
});

test('set-up needs its token and a real time zone, can be corrected until the first sign-in, and tokens outlive a restart', async ({
  onTestFinished,
}) => {
  const backend = await startStandIn();
  onTestFinished(() => backend.close());
  const first = { utilityName: 'Lagoon Power', displayName: 'Sade', email: 'sade@utility.example', timeZone: 'UTC' };
  const token = await backend.setupToken();
  const setUp = (more) => caller(backend.url).post('/setup', { ...first, token, ...more });
  expect(await refusalOf(setUp({ token: 'guess' }))).toMatchObject({ status: 403 });
  expect(await refusalOf(setUp({ timeZone: 'Lagos' }))).toHaveProperty('fields.timeZone');
  const typo = { email: 'sade@utilty.example', timeZone: 'Africa/Lagos' };
  expect(await statusesOf([setUp(typo), setUp(typo), setUp(typo)])).toEqual([200, 200, 200]);
  await setUp();
  expect(await refusalOf(signIn(backend, typo.email))).toMatchObject({ status: 403 });

  const staff = await signIn(backend, first.email);
  expect((await staff.get('/users')).items).toHaveLength(1);
  expect(await backend.setupToken()).toBeNull();
  expect(await refusalOf(setUp())).toMatchObject({ status: 403 });
  await backend.restart();
  await expect.poll(() => staff.get('/me')).toMatchObject({ role: 'staff', timeZone: 'UTC' });
});

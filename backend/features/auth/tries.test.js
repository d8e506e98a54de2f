import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '#rules';
import { caller, pkcePair } from '#testing/caller.js';
import { startMailServer } from '#testing/mail-server.js';
import { startStandIn } from '#testing/stand-in.js';

const email = 'owner@people.example';

async function start(settings) {
  const backend = await startStandIn({
    SIGN_INS_PER_HOUR: '20',
    TRUSTED_PROXY: '127.0.0.1',
    LOG_LEVEL: 'silent',
    ...settings,
  });
  onTestFinished(backend.close);
  /** One sign-in page, on the made-up network numbered `network`. */
  function pageOn(network) {
    const { codeChallenge } = pkcePair();
    const post = (path, body) =>
      caller(backend.url).call(
        'POST',
        path,
        { email, codeChallenge, ...body },
        { 'x-forwarded-for': `192.0.2.${network}` },
      );
    return { ask: (body) => post('/auth/code', body), guess: (code) => post('/auth/check', { code }) };
  }
  /** Asks and guesses all that one network may. Gives the number of guesses that were judged. */
  async function pester(network) {
    const replies = [];
    for (let page = pageOn(network); (await page.ask()).status === 202; page = pageOn(network))
      replies.push(...(await Promise.all([1, 2, 3, 4, 5].map((digit) => page.guess(`0000000${digit}`)))));
    return replies.filter(({ body }) => body.code === 'wrong_code').length;
  }
  return { backend, pageOn, pester };
}

test('a stranger’s requests and guesses leave the owner the usual sign-in', async () => {
  const { backend, pageOn, pester } = await start();
  expect(await pester(1)).toBe(25);
  const owner = pageOn(2);
  expect((await owner.ask()).status).toBe(202);
  expect((await owner.guess(backend.codeFor(email))).status).toBe(200);
});

test('many networks get 100 guesses an hour between them, and the owner signs in with the long code', async () => {
  const { backend, pageOn, pester } = await start();
  let judged = 0;
  for (let network = 1; network <= 5; network += 1) judged += await pester(network);
  expect(judged).toBe(100);

  const owner = pageOn(9);
  await owner.ask();
  expect((await owner.guess(backend.codeFor(email))).body.code).toBe('long_code_needed');
  const [, longCode] = /long code, it is ([\d ]+)/.exec(backend.mailbox.at(-1).text);
  expect((await owner.guess(longCode)).status).toBe(200);

  backend.setClock(Date.now() + HOUR);
  await owner.ask();
  expect((await owner.guess(backend.codeFor(email))).status).toBe(200);
});

test('a failed send is not counted and spoils no earlier code, and a refused mailbox is told as such', async () => {
  let responseCode;
  const smtp = await startMailServer({
    onRcptTo: (address, session, done) => done(responseCode && Object.assign(new Error('No'), { responseCode })),
  });
  const { pageOn } = await start({ SMTP_URL: `smtp://127.0.0.1:${smtp.port}`, SIGN_INS_PER_HOUR: '2' });
  const page = pageOn(1);
  await page.ask();
  responseCode = 451;
  for (let tries = 0; tries < 3; tries += 1) expect((await page.ask()).status).toBe(503);
  responseCode = 550;
  expect((await page.ask()).body).toMatchObject({ code: 'mailbox_refused' });
  expect((await page.guess(smtp.codeFor(email))).status).toBe(200);
  responseCode = undefined;
  expect((await page.ask()).status).toBe(202);
});

import { expect, test } from 'vitest';
import { caller, pkcePair } from '#testing/caller.js';
import { newCertificate } from '#testing/certificate.js';
import { newInstallation } from '#testing/installation.js';
import { startMailServer } from '#testing/mail-server.js';

// It reaches this machine's loopback, but the product takes it for another machine.
const ELSEWHERE = '0.0.0.0';
const email = 'sade@utility.example';

async function askForCode(settings) {
  const server = await (await newInstallation(settings)).start();
  const { status } = await caller(server.url).call('POST', '/auth/code', { email, ...pkcePair() });
  return { status, output: (await server.stop()).output };
}

test('a mail server on loopback needs no TLS, and nothing is printed', async () => {
  const smtp = await startMailServer();
  const { status, output } = await askForCode({ SMTP_URL: `smtp://127.0.0.1:${smtp.port}`, MAIL_FROM: 'it@u.example' });
  expect(status).toBe(202);
  expect(smtp.received).toMatchObject([{ to: email, source: expect.stringContaining('From: it@u.example') }]);
  expect(output).not.toContain(smtp.codeFor(email));
});

test('another mail server gets the password and the mail over TLS', async () => {
  const { cert, key, certFile } = newCertificate();
  const smtp = await startMailServer({ cert, key });
  await askForCode({ SMTP_URL: `smtp://mailer:p%40ss@${ELSEWHERE}:${smtp.port}`, NODE_EXTRA_CA_CERTS: certFile });
  expect(smtp.received).toMatchObject([{ to: email, secure: true, user: 'mailer:p@ss' }]);
});

test.each([
  ['offers no TLS', () => ({})],
  ['has a certificate that nobody vouches for', newCertificate],
])('no mail goes to another server that %s', async (_, options) => {
  const smtp = await startMailServer(options());
  const { status, output } = await askForCode({ SMTP_URL: `smtp://${ELSEWHERE}:${smtp.port}?ignoreTLS=true` });
  expect(status).toBe(503);
  expect(smtp.received).toEqual([]);
  expect(output).toContain('mail was not sent');
});

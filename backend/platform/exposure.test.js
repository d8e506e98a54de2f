import { Agent, fetch } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { caller } from '#testing/caller.js';
import { newCertificate } from '#testing/certificate.js';
import { newInstallation } from '#testing/installation.js';
import { readConfig } from './config.js';
import { refuseUnsafeExposure, tlsOptions } from './exposure.js';

const MAIL = { SMTP_URL: 'smtp://127.0.0.1:2525' };
const NAME = { PUBLIC_URL: 'https://meters.example' };
const PROXY = { TRUSTED_PROXY: '10.0.0.1, 10.1.0.0/16' };
const CERTIFICATE = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

function settingsAskedFor(env) {
  try {
    refuseUnsafeExposure(readConfig(env));
    return [];
  } catch (error) {
    return error.message.match(/(?<=- )\w+/g);
  }
}

test.each([
  [{}, []],
  [{ HOST: '::1', PUBLIC_URL: 'http://localhost:4000' }, []],
  [{ HOST: '0.0.0.0' }, ['TLS_CERT_FILE', 'PUBLIC_URL', 'SMTP_URL']],
  [{ HOST: '0.0.0.0', ...NAME, ...MAIL }, ['TLS_CERT_FILE']],
  [{ HOST: '0.0.0.0', ...CERTIFICATE, ...MAIL }, ['PUBLIC_URL']],
  [{ HOST: '0.0.0.0', ...CERTIFICATE, ...NAME }, ['SMTP_URL']],
  [{ HOST: '0.0.0.0', ...CERTIFICATE, ...NAME, ...MAIL }, []],
  [{ HOST: '10.0.0.2', ...CERTIFICATE, ...MAIL }, []],
  [{ HOST: '10.0.0.2', ...PROXY, ...NAME, ...MAIL }, []],
  [{ PUBLIC_URL: 'http://meters.example', ...MAIL }, ['PUBLIC_URL']],
  [NAME, ['SMTP_URL']],
  [PROXY, ['PUBLIC_URL', 'SMTP_URL']],
])('with %j a start asks for %j', (env, missing) => {
  expect(settingsAskedFor(env)).toEqual(missing);
});

test('start itself refuses, and says what to set', async () => {
  const { code, output } = await (await newInstallation({ HOST: '0.0.0.0' })).run(['start']);
  expect(code).toBe(1);
  expect(output).toMatch(/TLS_CERT_FILE.*TRUSTED_PROXY.*PUBLIC_URL.*SMTP_URL/s);
});

test('a proxy must be named by its address', () => {
  expect(() => readConfig({ TRUSTED_PROXY: 'true' })).toThrow('TRUSTED_PROXY: List addresses');
});

test('half a certificate, a missing file and a foreign key are refused', () => {
  const { certFile, keyFile } = newCertificate();
  expect(() => tlsOptions({ tlsCertFile: certFile })).toThrow('Set both');
  expect(() => tlsOptions({ tlsCertFile: `${certFile}.gone`, tlsKeyFile: keyFile })).toThrow('no such file');
  expect(() => tlsOptions({ tlsCertFile: certFile, tlsKeyFile: newCertificate().keyFile })).toThrow('mismatch');
});

test('with a certificate the server speaks https, and only that', async () => {
  const { cert, certFile, keyFile } = newCertificate();
  const { url } = await (await newInstallation({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile })).start();
  const dispatcher = new Agent({ connect: { ca: cert } });
  onTestFinished(() => dispatcher.destroy());
  expect(url).toMatch(/^https:/);
  expect((await fetch(`${url}/health`, { dispatcher })).status).toBe(200);
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
});

test.each([
  ['127.0.0.1', 200],
  ['127.0.0.2', 403],
])('behind proxy %s, a request that 127.0.0.1 calls https gets %i', async (proxy, status) => {
  const installation = await newInstallation({ TRUSTED_PROXY: proxy, ...NAME, ...MAIL });
  await installation.start();
  const { call } = caller(`http://127.0.0.1:${installation.env.PORT}`);
  expect((await call('GET', '/settings', undefined, { 'x-forwarded-proto': 'https' })).status).toBe(status);
  expect((await call('GET', '/settings')).status).toBe(403);
  expect((await call('GET', '/health')).status).toBe(200);
});

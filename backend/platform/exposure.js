import fs from 'node:fs';
import { createSecureContext } from 'node:tls';
import { Refusal } from '#rules';
import { isLoopback, StartError } from './config.js';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

/** Refuses settings under which tokens would cross a network in the clear, or sign-in codes go to the log. */
export function refuseUnsafeExposure({ host, publicUrl, smtpUrl, tlsCertFile, trustedProxy }) {
  const listensOutside = !isLoopback(host);
  const namedOutside = publicUrl && !isLoopback(new URL(publicUrl).hostname);
  if (!listensOutside && !namedOutside && !trustedProxy) return;

  const listensAtPublicUrl = tlsCertFile && !trustedProxy && !EVERY_ADDRESS.includes(host);
  const missing = [
    listensOutside &&
      !tlsCertFile &&
      !trustedProxy &&
      'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY to the address of the proxy that serves https',
    (publicUrl ? !publicUrl.startsWith('https:') : !listensAtPublicUrl) &&
      'PUBLIC_URL to the https address that people will use',
    !smtpUrl && 'SMTP_URL to the mail server that will send sign-in codes',
  ].filter(Boolean);
  if (missing.length) throw new StartError(['To serve other machines safely, set:', ...missing].join('\n  - '));
}

function readCertificate({ tlsCertFile, tlsKeyFile }) {
  if (!tlsCertFile && !tlsKeyFile) return undefined;
  if (!tlsCertFile || !tlsKeyFile) throw new StartError('Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.');
  try {
    const pair = { cert: fs.readFileSync(tlsCertFile), key: fs.readFileSync(tlsKeyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new StartError(`TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key, in PEM: ${error.message}`);
  }
}

// Only the trusted proxy's X-Forwarded-Proto is believed. A load balancer probes /health directly.
function refuseCleartext(app) {
  app.addHook('onRequest', async (request) => {
    if (request.protocol !== 'https' && request.routeOptions.url !== '/health')
      throw new Refusal('not_allowed', `Use ${app.publicUrl()}. Its proxy must send X-Forwarded-Proto: https.`);
  });
}

/** The options for `startServer` that keep traffic on TLS. */
export const tlsOptions = (config) => ({
  https: readCertificate(config),
  extras: config.trustedProxy ? [refuseCleartext] : [],
});

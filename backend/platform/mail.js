import nodemailer from 'nodemailer';
import { Refusal, SECOND } from '#rules';
import { isLoopback } from './config.js';

// Somebody is waiting on the sign-in page.
const TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 15 * SECOND, socketTimeout: 30 * SECOND };

/** Gives `send({ to, subject, text })`. Mail is plain text, so nothing a user typed can become markup. */
export function createMailer(config, log) {
  if (!config.smtpUrl) {
    return { send: async ({ to, subject, text }) => console.log(`\nMail to ${to}\nSubject: ${subject}\n\n${text}\n`) };
  }
  const url = new URL(config.smtpUrl);
  const local = isLoopback(url.hostname);
  const options = { ...TIMEOUTS, ignoreTLS: local, requireTLS: !local, opportunisticTLS: false };
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, value);
  const transport = nodemailer.createTransport(url.href);
  const from =
    config.mailFrom ?? `Meter Tracker <no-reply@${new URL(config.publicUrl ?? 'http://localhost').hostname}>`;
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { address: to }, subject, text });
      } catch (error) {
        log.error({ err: error }, 'mail was not sent');
        if (error.command === 'RCPT TO' && error.responseCode >= 500) throw new Refusal('mailbox_refused');
        throw new Refusal('unavailable', 'The e-mail could not be sent. Try again shortly.');
      }
    },
  };
}

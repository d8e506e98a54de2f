import nodemailer from 'nodemailer';
import { Refusal } from '#rules';
import { isLoopback } from './config.js';

/** Gives `send({ to, subject, text })`. Mail is plain text, so nothing a user typed can become markup. */
export function createMailer(config, log) {
  if (!config.smtpUrl) {
    return { send: async ({ to, subject, text }) => console.log(`\nMail to ${to}\nSubject: ${subject}\n\n${text}\n`) };
  }
  const local = isLoopback(new URL(config.smtpUrl).hostname);
  const url = new URL(config.smtpUrl);
  url.searchParams.set(local ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href);
  const from =
    config.mailFrom ?? `Meter Tracker <no-reply@${new URL(config.publicUrl ?? 'http://localhost').hostname}>`;
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { address: to }, subject, text });
      } catch (error) {
        log.error({ err: error }, 'mail was not sent');
        throw new Refusal('unavailable', 'The e-mail could not be sent. Try again shortly.');
      }
    },
  };
}

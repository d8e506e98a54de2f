import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback, until the test ends. `options` are smtp-server's; `cert` turns on STARTTLS. */
export async function startMailServer(options) {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: options?.cert ? [] : ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, session, done) => done(null, { user: `${username}:${password}` }),
    async onData(stream, { envelope, secure, user }, done) {
      received.push({ to: envelope.rcptTo[0].address, secure, user, source: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate hangs up mid-handshake.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return {
    port: listener.address().port,
    received,
    codeFor: (email) => /^Subject: .*(\d{8})/m.exec(received.findLast(({ to }) => to === email).source)[1],
  };
}

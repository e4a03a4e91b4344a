import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@chamberline/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ServiceMode = 'accept' | 'refuse' | 'hang';
export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

/** A real SMTP server on loopback that keeps what it accepts. */
export async function startSmtpServer() {
  const sentMails: Mail[] = [];
  let mode: ServiceMode = 'accept';

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      if (mode === 'accept') callback();
      if (mode === 'refuse') callback(new Error(`<${address}>: Recipient address rejected`));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        sentMails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  // A client that times out or is killed resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    sentMails,
    setMode(nextMode: ServiceMode) {
      mode = nextMode;
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

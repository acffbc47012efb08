import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@fleet/server/ports';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free port. If `receive` throws, the mail is turned away. */
export async function catchMail(receive: (mail: Mail) => void) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) receive({ to: address, subject, text });
        })
        .then(() => done(), done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

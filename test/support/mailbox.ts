import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free port. A mail is in `mails` before its sender hears "accepted". */
export async function openMailbox() {
  const mailbox = {
    url: '',
    mails: [],
    /** While set, every mail is turned away. */
    failing: false,
    lastTo: (address: string) => mailbox.mails.findLast(({ to }) => to === address),
    codeFor: (address: string) => /\b\d{8}\b/.exec(mailbox.lastTo(address)?.text)?.[0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) => done(mailbox.failing ? new Error('Down') : undefined),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) mailbox.mails.push({ to: address, subject, text });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  mailbox.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return mailbox;
}

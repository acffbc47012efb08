import { catchMail } from '@fleet/dev-server/stand-ins/mail-catcher';

/** A real SMTP server on a free port. A mail is in `mails` before its sender hears "accepted". */
export async function openMailbox() {
  const smtp = await catchMail((mail) => {
    if (mailbox.failing) throw new Error('Down');
    mailbox.mails.push(mail);
  });
  const mailbox = {
    ...smtp,
    mails: [],
    /** While set, every mail is turned away. */
    failing: false,
    lastTo: (address: string) => mailbox.mails.findLast(({ to }) => to === address),
    codeFor: (address: string) => /\b\d{8}\b/.exec(mailbox.lastTo(address)?.text)?.[0],
  };
  return mailbox;
}

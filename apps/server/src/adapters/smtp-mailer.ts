import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports';

/** Someone is waiting for the answer, and the library's defaults run to minutes. */
const timeoutMs = 8000;

export function smtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const from = MAIL_FROM ?? `Fleet Ops <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}

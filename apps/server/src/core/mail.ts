import { refuse, type Refusal } from '@fleet/domain/refusal';
import type { App } from '../app';
import type { Mail } from '../ports';

/** A mail server that is down is no fault of ours: the person is told, and can try again. */
export function sendMail({ mailer, log }: App, mail: Mail): Promise<Refusal | undefined> {
  return mailer.send(mail).then(
    () => undefined,
    (err: unknown) => {
      log.warn({ err }, 'Could not send an e-mail');
      return refuse('mailUnavailable');
    },
  );
}

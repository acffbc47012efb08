import type { Staff } from '@fleet/domain/staff';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { sendMail } from '../../core/mail';

/** It holds no secret, so it can wait in an inbox for days: the code is asked for in the app. */
export function sendInvitation(actor: Actor, app: App, to: Pick<Staff, 'email' | 'displayName'>) {
  const link = new URL('/enrol', app.config.PUBLIC_URL);
  link.searchParams.set('email', to.email);
  return sendMail(app, {
    to: to.email,
    subject: 'You are invited to Fleet Ops',
    text: [
      `Hello ${to.displayName},`,
      `${actor.displayName} has added you to the field team. Set up your passkey here:`,
      link.href,
      'Or open the app on your phone and choose "Set up a passkey".',
    ].join('\n\n'),
  });
}

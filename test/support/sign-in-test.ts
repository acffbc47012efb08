import { Authenticator } from './authenticator';
import { openMailbox } from './mailbox';
import { test as base } from './server-test';

/** `gate(env?)` starts a server that sends real e-mail, with the steps of signing in to it. */
export const test = base.extend({
  gate: async ({ start }, use) => {
    const mailbox = await openMailbox();
    await use(async (env = {}) => {
      const server = await start({ env: { SMTP_URL: mailbox.url, ...env } });
      const { auth } = server.client().api;

      async function codeFor({ email }) {
        await auth.requestCode.mutate({ email });
        return mailbox.codeFor(email);
      }
      async function enrol({ email }, device = new Authenticator()) {
        const offer = await auth.beginEnrolment.mutate({ email, code: await codeFor({ email }) });
        const { token } = await auth.finishEnrolment.mutate(device.create(offer));
        return { device, token, ...server.client(token) };
      }
      async function signIn({ email }, device, how = {}) {
        const request = await auth.beginSignIn.mutate({ email });
        return server.client((await auth.finishSignIn.mutate(device.get(request, how))).token);
      }
      return { server, mailbox, auth, codeFor, enrol, signIn };
    });
    await mailbox.close();
  },
});

import { forgetExpiredSignIns } from '@fleet/server/features/auth/expiry-job';
import { decodeJwt } from 'jose';
import { expect } from 'vitest';
import { Authenticator } from '../support/authenticator';
import { runFleet } from '../support/server-process';
import { refusal } from '../support/server-test';
import { test } from '../support/sign-in-test';

const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

test('an e-mailed code earns a passkey and a 12 hour session, once', async ({ gate }) => {
  const { server, auth, mailbox } = await gate();
  const { id, email } = await server.seed.staff('operator');
  await auth.requestCode.mutate({ email: ` ${email.toUpperCase()} ` });
  const code = mailbox.codeFor(email);
  const stored = await server.app.db.selectFrom('enrolmentCodes').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(code);

  const pasted = `${code.slice(0, 4)} ${code.slice(4)}\n`;
  const offer = await auth.beginEnrolment.mutate({ email, code: pasted });
  const { token } = await auth.finishEnrolment.mutate(new Authenticator().create(offer));
  const claims = decodeJwt(token);
  expect(claims).toMatchObject({ sub: id, email, exp: claims.iat + 12 * 3600 });

  await expect(auth.beginEnrolment.mutate({ email, code })).rejects.toMatchObject(
    refusal('codeSpent'),
  );
  await expect(
    auth.finishEnrolment.mutate(new Authenticator().create(offer)),
  ).rejects.toMatchObject(refusal('challengeExpired'));
});

test('a code allows five tries, even when they come together', async ({ gate }) => {
  const { server, auth, codeFor } = await gate();
  const { email } = await server.seed.staff('operator');
  const code = await codeFor({ email });
  const answers = await Promise.all(
    Array.from({ length: 12 }, () =>
      auth.beginEnrolment
        .mutate({ email, code: otherThan(code) })
        .catch(({ data }) => data.refusal.code),
    ),
  );
  expect(answers.filter((answer) => answer === 'wrongCode')).toHaveLength(5);
  await expect(auth.beginEnrolment.mutate({ email, code })).rejects.toMatchObject(
    refusal('codeSpent'),
  );
});

test('a code lasts ten minutes, or until a newer one is sent', async ({ gate }) => {
  const { server, auth, codeFor } = await gate();
  const { email } = await server.seed.staff('operator');
  const older = await codeFor({ email });
  const code = await codeFor({ email });
  server.clock.advance({ minutes: 9 });
  await expect(auth.beginEnrolment.mutate({ email, code: older })).rejects.toMatchObject(
    refusal('wrongCode'),
  );
  server.clock.advance({ minutes: 1 });
  await expect(auth.beginEnrolment.mutate({ email, code })).rejects.toMatchObject(
    refusal('codeSpent'),
  );
});

test('a sign-in challenge cannot stand in for a code', async ({ gate }) => {
  const { server, auth, enrol } = await gate();
  const { email } = await server.seed.staff('admin');
  await enrol({ email });
  const { challenge, rpId } = await auth.beginSignIn.mutate({ email });
  const passkey = new Authenticator().create({ challenge, rp: { id: rpId } });
  await expect(auth.finishEnrolment.mutate(passkey)).rejects.toMatchObject(
    refusal('challengeExpired'),
  );
});

test('the limit on codes holds across servers', async ({ gate }) => {
  const first = await gate();
  const second = await gate(first.server.env);
  const person = await first.server.seed.staff('operator');
  for (const each of [first, second, first, second, first]) await each.codeFor(person);
  await expect(second.codeFor(person)).rejects.toMatchObject(refusal('tooManyRequests'));
  expect(first.mailbox.mails).toHaveLength(5);
});

test('when mail is down, people are told and nothing is lost', async ({ gate }) => {
  const { server, mailbox, codeFor } = await gate();
  const { api } = await server.signedIn('admin', [], { displayName: 'Ada' });
  mailbox.failing = true;
  const omar = await api.staff.create.mutate({
    email: 'Omar+night@Fleet.example',
    displayName: 'Omar',
    role: 'operator',
    unitIds: [],
  });
  expect(omar).toMatchObject({ email: 'omar+night@fleet.example', invitationSent: false });
  await expect(codeFor(omar)).rejects.toMatchObject(refusal('mailUnavailable'));

  mailbox.failing = false;
  await api.staff.inviteAgain.mutate(omar);
  expect(mailbox.lastTo(omar.email).text).toContain(
    'http://localhost/enrol?email=omar%2Bnight%40fleet.example',
  );
});

test('expired sessions, codes, challenges and counts are deleted', async ({ gate }) => {
  const { server, auth, enrol, codeFor } = await gate();
  const person = await server.seed.staff('operator');
  await enrol(person);
  await codeFor(person);
  await auth.beginSignIn.mutate(person);
  const rowsAfterJob = async () => {
    await forgetExpiredSignIns.run(server.app);
    const tables = ['sessions', 'enrolmentCodes', 'challenges', 'rateLimits'];
    const rows = await Promise.all(
      tables.map((table) => server.app.db.selectFrom(table).selectAll().execute()),
    );
    return rows.map(({ length }) => length);
  };
  expect(await rowsAfterJob()).toEqual([1, 1, 1, 2]);
  server.clock.advance({ minutes: 11 });
  expect(await rowsAfterJob()).toEqual([1, 0, 0, 0]);
  server.clock.advance({ hours: 12 });
  expect(await rowsAfterJob()).toEqual([0, 0, 0, 0]);
});

test('`fleet admin add` refuses a bad address, and lets a locked-out person back in', async ({
  gate,
}) => {
  const { server, enrol } = await gate();
  const person = await server.seed.staff('operator', [], { active: false });
  const add = (email) =>
    runFleet(['admin', 'add', email, '--name', 'Ada'], { DATABASE_URL: server.env.DATABASE_URL });

  expect(await add('ada')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Enter an e-mail address'),
  });
  expect(await add(person.email.toUpperCase())).toMatchObject({ exitCode: 0 });
  const { api } = await enrol(person);
  expect(await api.staff.me.query()).toMatchObject({
    id: person.id,
    role: 'admin',
    displayName: 'Ada',
  });
});

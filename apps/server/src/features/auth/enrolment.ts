/** A first passkey and the replacement of a lost one are the same three steps. */
import { isRefusal } from '@fleet/domain/refusal';
import { codeMinutes, type CodeProof, type NewPasskey } from '@fleet/domain/sign-in';
import type { App } from '../../app';
import { announce } from '../../core/changes';
import { sendMail } from '../../core/mail';
import { countTry } from '../../core/rate-limit';
import { startSession } from '../../core/sessions';
import { transaction } from '../../db/transaction';
import { activeAccount } from './accounts';
import { spendChallenge } from './challenges';
import { issueCode, spendCode } from './codes';
import { offerPasskey, savePasskey } from './new-passkey';

const codesPerAccount = { name: 'codes', tries: 5, perMinutes: 10 };

export async function requestCode(app: App, { email }: { email: string }) {
  const account = await activeAccount(app.db, { email });
  if (isRefusal(account)) return account;
  const limited = await countTry(app.db, codesPerAccount, account.id);
  if (limited) return limited;

  const code = await issueCode(app, account.id);
  return sendMail(app, {
    to: account.email,
    subject: 'Your Fleet Ops code',
    text: [
      'Enter this code in Fleet Ops to set up your passkey:',
      code,
      `It works once, for ${codeMinutes} minutes. Do not pass it on.`,
      'If you did not ask for a code, you need do nothing.',
    ].join('\n\n'),
  });
}

export async function beginEnrolment(app: App, { email, code }: CodeProof) {
  const account = await activeAccount(app.db, { email });
  if (isRefusal(account)) return account;
  return (await spendCode(app, account.id, code)) ?? offerPasskey(app, account, 'enrol');
}

export async function finishEnrolment(app: App, input: NewPasskey) {
  const account = await spendChallenge(app, { challenge: input.challenge, purpose: 'enrol' });
  if (isRefusal(account)) return account;

  return transaction(app.db, async (tx) => {
    const passkey = await savePasskey({ ...app, db: tx }, account.id, input);
    if (isRefusal(passkey)) return passkey;
    await announce(tx, { topic: 'staff', unitIds: [null] });
    return startSession({ ...app, db: tx }, account, passkey.id);
  });
}

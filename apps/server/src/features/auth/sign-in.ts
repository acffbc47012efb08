import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { PasskeyProof } from '@fleet/domain/sign-in';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import type { App } from '../../app';
import { startSession } from '../../core/sessions';
import { transaction } from '../../db/transaction';
import { activeAccount } from './accounts';
import { keepChallenge, spendChallenge } from './challenges';
import { credentialsOf } from './new-passkey';
import { expectations, relyingPartyId } from './relying-party';

export async function beginSignIn(app: App, { email }: { email: string }) {
  const account = await activeAccount(app.db, { email });
  if (isRefusal(account)) return account;
  const allowCredentials = await credentialsOf(app.db, account.id);
  if (!allowCredentials.length) return refuse('noPasskey');

  const { extensions, ...options } = await generateAuthenticationOptions({
    rpID: relyingPartyId(app.config),
    userVerification: 'required',
    allowCredentials,
  });
  await keepChallenge(app, account.id, { challenge: options.challenge, purpose: 'sign_in' });
  return options;
}

export async function finishSignIn(app: App, { challenge, credential }: PasskeyProof) {
  const account = await spendChallenge(app, { challenge, purpose: 'sign_in' });
  if (isRefusal(account)) return account;

  return transaction(app.db, async (tx) => {
    // Locked, so that removing the passkey either comes first or finds this session to end.
    const passkey = await tx
      .selectFrom('passkeys')
      .select(['id', 'publicKey', 'counter'])
      .where('credentialId', '=', credential.id)
      .where('staffId', '=', account.id)
      .forUpdate()
      .executeTakeFirst();
    if (!passkey) return refuse('passkeyRejected');

    const verdict = await verifyAuthenticationResponse({
      ...expectations(app.config, challenge),
      response: { ...credential, clientExtensionResults: {} },
      credential: { ...passkey, id: credential.id, counter: Number(passkey.counter) },
    }).catch((err: unknown) => app.log.info({ err, staffId: account.id }, 'Refused a passkey'));
    if (!verdict?.verified) return refuse('passkeyRejected');

    await tx
      .updateTable('passkeys')
      .set({ counter: verdict.authenticationInfo.newCounter, lastUsedAt: app.clock.now() })
      .where('id', '=', passkey.id)
      .execute();
    return startSession({ ...app, db: tx }, account, passkey.id);
  });
}

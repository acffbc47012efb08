import { refuse } from '@fleet/domain/refusal';
import type { NewPasskey } from '@fleet/domain/sign-in';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import type { App } from '../../app';
import type { Database } from '../../db/connect';
import type { Account } from './accounts';
import { keepChallenge } from './challenges';
import { expectations, relyingPartyId } from './relying-party';

const maxPasskeys = 20;

/** ES256 and RS256, by their COSE numbers. Between them they cover every platform. */
const supportedAlgorithmIDs = [-7, -257];

export function credentialsOf(db: Database, staffId: string) {
  return db
    .selectFrom('passkeys')
    .select('credentialId as id')
    .where('staffId', '=', staffId)
    .execute();
}

/** What the device needs to make a passkey, for someone who has proved who they are. */
export async function offerPasskey(app: App, account: Account, purpose: 'enrol' | 'add_passkey') {
  const excludeCredentials = await credentialsOf(app.db, account.id);
  if (excludeCredentials.length >= maxPasskeys) {
    return refuse('tooManyPasskeys', { limit: maxPasskeys });
  }
  // We read no extension, and the app's library raises an alert in a browser that lacks one.
  const { extensions, ...options } = await generateRegistrationOptions({
    rpName: 'Fleet Ops',
    rpID: relyingPartyId(app.config),
    userID: new TextEncoder().encode(account.id),
    userName: account.email,
    userDisplayName: account.displayName,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    excludeCredentials,
    supportedAlgorithmIDs,
  });
  await keepChallenge(app, account.id, { challenge: options.challenge, purpose });
  return options;
}

export async function savePasskey(
  { db, config, clock, log }: App,
  staffId: string,
  { challenge, name, credential }: NewPasskey,
) {
  const verdict = await verifyRegistrationResponse({
    ...expectations(config, challenge),
    response: { ...credential, clientExtensionResults: {} },
    supportedAlgorithmIDs,
  }).catch((err: unknown) => log.info({ err, staffId }, 'Refused a new passkey'));
  if (!verdict?.verified) return refuse('passkeyRejected');

  const { id: credentialId, publicKey, counter } = verdict.registrationInfo.credential;
  const saved = await db
    .insertInto('passkeys')
    .values({ staffId, credentialId, publicKey, counter, name, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return saved ?? refuse('passkeyRejected');
}

import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { NewPasskey } from '@fleet/domain/sign-in';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { countTry } from '../../core/rate-limit';
import { transaction } from '../../db/transaction';
import { spendChallenge } from './challenges';
import { offerPasskey, savePasskey } from './new-passkey';
import { announceAccess } from './revoke';

const offersPerAccount = { name: 'passkeys', tries: 30, perMinutes: 10 };

export function listPasskeys(actor: Actor, { db }: App) {
  return db
    .selectFrom('passkeys')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('staffId', '=', actor.id)
    .orderBy('id')
    .execute();
}

export async function beginAddPasskey(actor: Actor, app: App) {
  const limited = await countTry(app.db, offersPerAccount, actor.id);
  return limited ?? offerPasskey(app, actor, 'add_passkey');
}

export async function finishAddPasskey(actor: Actor, app: App, input: NewPasskey) {
  const account = await spendChallenge(app, { challenge: input.challenge, purpose: 'add_passkey' });
  if (isRefusal(account) || account.id !== actor.id) return refuse('challengeExpired');
  return savePasskey(app, actor.id, input);
}

/** A passkey is mostly removed because its phone is lost, so its other sessions end with it. */
export function removePasskey(actor: Actor, { db }: App, { id }: { id: string }) {
  return transaction(db, async (tx) => {
    const own = await tx
      .selectFrom('passkeys')
      .select('id')
      .where('id', '=', id)
      .where('staffId', '=', actor.id)
      .forUpdate()
      .executeTakeFirst();
    if (!own) return refuse('notFound');

    await tx
      .deleteFrom('sessions')
      .where('passkeyId', '=', id)
      .where('id', '<>', actor.sessionId)
      .execute();
    await tx.deleteFrom('passkeys').where('id', '=', id).execute();
    await announceAccess(tx, actor);
    return undefined;
  });
}

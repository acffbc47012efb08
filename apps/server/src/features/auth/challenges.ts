import { refuse } from '@fleet/domain/refusal';
import { addMinutes } from 'date-fns/addMinutes';
import type { App } from '../../app';
import type { ChallengePurpose } from '../../db/tables/auth';
import { activeAccount } from './accounts';

const challengeMinutes = 10;

interface Challenge {
  challenge: string;
  purpose: ChallengePurpose;
}

export async function keepChallenge({ db, clock }: App, staffId: string, challenge: Challenge) {
  await db
    .insertInto('challenges')
    .values({ ...challenge, staffId, expiresAt: addMinutes(clock.now(), challengeMinutes) })
    .execute();
}

/** Gives the account that the challenge was made for, once: a wrong answer spends it too. */
export async function spendChallenge({ db, clock }: App, { challenge, purpose }: Challenge) {
  const spent = await db
    .deleteFrom('challenges')
    .where('challenge', '=', challenge)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', clock.now().toISOString())
    .returning('staffId')
    .executeTakeFirst();
  return spent ? activeAccount(db, { id: spent.staffId }) : refuse('challengeExpired');
}

import { createHmac, randomInt } from 'node:crypto';
import { refuse, type Refusal } from '@fleet/domain/refusal';
import { codeDigits, codeMinutes } from '@fleet/domain/sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import type { App } from '../../app';

const triesPerCode = 5;

/** Keyed, because whoever reads a plain hash of a few digits can try them all. */
function hash({ config }: App, staffId: string, code: string): string {
  return createHmac('sha256', config.SESSION_SECRET).update(`${staffId} ${code}`).digest('hex');
}

/** A new code takes the place of the person's last one. */
export async function issueCode(app: App, staffId: string): Promise<string> {
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
  const fresh = {
    codeHash: hash(app, staffId, code),
    tries: 0,
    expiresAt: addMinutes(app.clock.now(), codeMinutes),
  };
  await app.db
    .insertInto('enrolmentCodes')
    .values({ staffId, ...fresh })
    .onConflict((conflict) => conflict.column('staffId').doUpdateSet(fresh))
    .execute();
  return code;
}

export async function spendCode(
  app: App,
  staffId: string,
  code: string,
): Promise<Refusal | undefined> {
  // The try is counted before it is judged, so that guesses sent together cannot share one.
  const { numUpdatedRows: mayTry } = await app.db
    .updateTable('enrolmentCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('staffId', '=', staffId)
    .where('tries', '<', triesPerCode)
    .where('expiresAt', '>', app.clock.now().toISOString())
    .executeTakeFirstOrThrow();
  if (!mayTry) return refuse('codeSpent');

  const { numDeletedRows: matched } = await app.db
    .deleteFrom('enrolmentCodes')
    .where('staffId', '=', staffId)
    .where('codeHash', '=', hash(app, staffId, code))
    .executeTakeFirstOrThrow();
  return matched ? undefined : refuse('wrongCode');
}

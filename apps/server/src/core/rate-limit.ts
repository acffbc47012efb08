import { refuse, type Refusal } from '@fleet/domain/refusal';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../db/connect';

export interface RateLimit {
  name: string;
  tries: number;
  perMinutes: number;
}

/** Counts one try by `who`. The count is kept in PostgreSQL, so it holds across servers. */
export async function countTry(
  db: Database,
  { name, tries, perMinutes }: RateLimit,
  who: string,
): Promise<Refusal | undefined> {
  const limiter = new RateLimiterPostgres({
    storeType: 'pool',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: tries,
    duration: perMinutes * 60,
  });
  const { consumedPoints } = await limiter.penalty(who);
  return consumedPoints > tries ? refuse('tooManyRequests') : undefined;
}

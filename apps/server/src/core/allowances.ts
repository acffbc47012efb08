import { refuse, type Refusal } from '@fleet/domain/refusal';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export const maxCallsPerMinute = 6000;
export const maxSocketsPerPerson = 50;

/** So many places for each key. A place is free again when its signal aborts. */
export class Places {
  private readonly taken = new Map<string, number>();

  constructor(private readonly count: number) {}

  take(key: string, until: AbortSignal): Refusal | undefined {
    const add = (step: number) => this.taken.set(key, (this.taken.get(key) ?? 0) + step);
    if (this.taken.get(key) === this.count) return refuse('tooManyOpen', { limit: this.count });
    if (!until.aborted) add(1);
    until.addEventListener('abort', () => add(-1));
    return undefined;
  }
}

/** What one person may ask of this server. It is kept in memory, so a flood costs no query. */
export class Allowances {
  /** By staff id. */
  readonly sockets = new Places(maxSocketsPerPerson);
  private readonly calls = new RateLimiterMemory({ points: maxCallsPerMinute, duration: 60 });

  async countCall(staffId: string): Promise<Refusal | undefined> {
    const { consumedPoints } = await this.calls.penalty(staffId);
    return consumedPoints > maxCallsPerMinute ? refuse('tooManyRequests') : undefined;
  }
}

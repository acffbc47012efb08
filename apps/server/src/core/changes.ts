import { inPartsOf } from '@fleet/domain/grouped';
import type { Topic } from '@fleet/domain/topic';
import { sql } from 'kysely';
import type { Database } from '../db/connect';

/** Says what to read again, never what it now holds. With no units and no staff, it concerns all. */
export interface Change {
  topic: Topic;
  /** It concerns whoever sees one of these. Null stands for "no unit", which admins see. */
  unitIds?: (string | null)[];
  /** It concerns these people too, and may have changed their access. */
  staffIds?: (string | null)[];
  /** Vehicles whose version rose. Every server reads them again. */
  vehicleIds?: string[];
}

export const changesChannel = 'changes';

/** Keeps a payload under PostgreSQL's 8,000 bytes. */
const idsPerNotice = 300;

export function inNoticeSizes<T>(ids: Iterable<T>): T[][] {
  return inPartsOf(idsPerNotice, [...new Set(ids)]);
}

export async function notify(db: Database, channel: string, payloads: string[]): Promise<void> {
  await sql`select pg_notify(${channel}, unnest(${payloads}::text[]))`.execute(db);
}

/** Call it inside the transaction that makes the change, where a crash cannot lose the notice. */
export function announce(tx: Database, ...changes: Change[]): Promise<void> {
  return notify(tx, changesChannel, changes.flatMap(payloadsOf));
}

function payloadsOf({ topic, ...lists }: Change): string[] {
  const named = (['vehicleIds', 'staffIds', 'unitIds'] as const).filter((list) => lists[list]);
  const notices = named.length
    ? named.flatMap((list) => inNoticeSizes(lists[list] ?? []).map((ids) => ({ [list]: ids })))
    : [{}];
  return notices.map((notice) => JSON.stringify({ topic, ...notice }));
}

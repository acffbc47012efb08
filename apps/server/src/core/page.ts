import { id } from '@fleet/domain/fields';
import { z } from 'zod';

export const pageInput = z.object({ cursor: id.nullish() });

/** For rows read with a limit of one more than the page holds. The cursor is the last id shown. */
export function toPage<Row extends { id: string }>(rows: Row[], pageSize: number) {
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? (items.at(-1)?.id ?? null) : null };
}

import { z } from 'zod';

/** A malformed id gets the same answer as a missing or a forbidden one. */
export const id = z.string().regex(/^[1-9]\d{0,17}$/, 'notFound');
/** In lower case, as PostgreSQL gives it back. */
export const uuid = z.uuid('notFound').toLowerCase();
export const byId = z.object({ id });

/** It comes out in UTC. ISO 8601 allows years and offsets that PostgreSQL does not. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine((utc) => utc >= '1970', 'must lie between the years 1970 and 9999');

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const storable = (value: string) => !/[\0\p{Surrogate}]/u.test(value);

export const text = (maxLength: number) =>
  z.string().trim().max(maxLength, 'tooLong').refine(storable, 'unreadableText');

export const requiredText = (maxLength: number) => text(maxLength).min(1, 'required');

export const name = requiredText(120);
export const note = text(500);

export const email = text(254).toLowerCase().pipe(z.email('invalidEmail'));

export const isDistinct = (ids: string[]) => new Set(ids).size === ids.length;

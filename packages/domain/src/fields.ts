import { z } from 'zod';

/** A malformed id gets the same answer as a missing or a forbidden one. */
export const id = z.string().regex(/^[1-9]\d{0,17}$/, 'notFound');
export const uuid = z.uuid('notFound');
export const byId = z.object({ id });

export const instant = z.iso.datetime({ offset: true });

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const storable = (value: string) => !/[\0\p{Surrogate}]/u.test(value);

export const text = (maxLength: number) =>
  z.string().trim().max(maxLength, 'tooLong').refine(storable, 'unreadableText');

export const requiredText = (maxLength: number) => text(maxLength).min(1, 'required');

export const name = requiredText(120);
export const note = text(500);

export const email = text(254).toLowerCase().pipe(z.email('invalidEmail'));

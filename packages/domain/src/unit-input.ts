import { z } from 'zod';
import { id, name, text } from './fields';

/** Offsets and abbreviations are left out: PostgreSQL and JavaScript read them differently. */
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format(0);
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}

export const newUnitSchema = z.object({
  name,
  parentUnitId: id.nullish(),
  /** Without one, a unit takes its parent's, and a top unit takes UTC. */
  timeZone: text(64).refine(isTimeZone, 'invalidTimeZone').optional(),
});
export type NewUnit = z.infer<typeof newUnitSchema>;

export const unitChangeSchema = newUnitSchema.partial().extend({ id });
export type UnitChange = z.infer<typeof unitChangeSchema>;

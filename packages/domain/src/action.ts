import { z } from 'zod';

/** What every queued action carries beside its own fields. */
export const actionEnvelope = z.object({
  /** Made once by the phone. A repeat gets the first outcome. */
  actionId: z.uuid().toLowerCase(),
  /** How long ago the work was done. An age, unlike a time, survives a wrong phone clock. */
  ageMs: z.number().nonnegative(),
});
export type ActionEnvelope = z.infer<typeof actionEnvelope>;

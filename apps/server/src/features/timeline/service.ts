import { instant } from '@fleet/domain/fields';
import { isRefusal } from '@fleet/domain/refusal';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { z } from 'zod';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { getVehicle } from '../vehicles/service';
import {
  commandEntries,
  reportEntries,
  searchEntries,
  statusEntries,
  stepEntries,
} from './entries';

const pageSize = 20;

/** The time of the last entry shown, and how many entries of that very time have been shown. */
export const timelineCursor = z.object({ at: instant, shown: z.int().min(0).max(10_000) });

interface TimelineInput {
  id: string;
  /** Leaves out what telemetry did: rides and the battery rules. */
  staffOnly?: boolean;
  cursor?: z.infer<typeof timelineCursor> | null;
}

/** A vehicle's status changes, reports, commands and failed searches, newest first. */
export async function readTimeline(actor: Actor, app: App, input: TimelineInput) {
  const { id, staffOnly = false, cursor } = input;
  const vehicle = await getVehicle(actor, app, { id });
  if (isRefusal(vehicle)) return vehicle;

  const start = cursor?.shown ?? 0;
  const end = start + pageSize;
  const before = cursor ? addMilliseconds(cursor.at, 1).toISOString() : 'infinity';
  const span = { vehicleId: id, before, limit: end + 1 };
  // The sort is stable, so at the same instant an effect stands above its cause.
  const sources = await Promise.all([
    statusEntries(app.db, span, staffOnly),
    stepEntries(app.db, span),
    reportEntries(app.db, span),
    commandEntries(app.db, span),
    searchEntries(app.db, span),
  ]);
  const entries = sources.flat().sort((a, b) => Date.parse(b.at) - Date.parse(a.at));

  const items = entries.slice(start, end);
  const at = entries.length > end ? items.at(-1)?.at : undefined;
  const shown = entries.slice(0, end).filter((entry) => entry.at === at).length;
  return { items, nextCursor: at ? { at, shown } : null };
}

import { hasPosition } from '@fleet/domain/geo';
import {
  batteryCurve,
  telemetryKeptDays,
  withoutRepeats,
  withoutStrays,
  type BatteryReading,
  type HistoryQuestion,
  type TelemetryPoint,
} from '@fleet/domain/history';
import { isRefusal } from '@fleet/domain/refusal';
import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
import { subDays } from 'date-fns/subDays';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { getVehicle } from '../vehicles/service';
import { isoWriter } from './iso-writer';
import { readReports } from './queries';

/** More than a day of one report every 5 s. */
const pageSize = 20_000;

export async function vehicleHistory(actor: Actor, app: App, question: HistoryQuestion) {
  const { id, from, to, brief } = question;
  const vehicle = await getVehicle(actor, app, { id });
  if (isRefusal(vehicle)) return vehicle;

  // The query's cost grows with the span, and no point exists outside this one.
  const now = app.clock.now();
  const stored = { start: subDays(now, telemetryKeptDays + 1), end: addHours(now, 1) };
  const within = (instant: string) => clamp(instant, stored).toISOString();
  const rows = await readReports(app.db, id, {
    from: within(from),
    to: within(to),
    limit: pageSize + 1,
  });

  const reports = rows.slice(0, pageSize);
  const line = withoutStrays(reports.filter(hasPosition));
  const next = rows[pageSize];
  const iso = isoWriter();
  return {
    points: (brief ? withoutRepeats(line) : line).map(
      ({ epochMs, lat, lon, batteryPct, speedKmh, locked }): TelemetryPoint => ({
        // A vehicle has one report for each instant, so no id need be stored.
        id: `${id}-${epochMs}`,
        vehicleId: id,
        ts: iso(epochMs),
        lat,
        lon,
        batteryPct,
        speedKmh,
        locked,
      }),
    ),
    battery: batteryCurve(reports).map(({ epochMs, batteryPct }): BatteryReading => ({
      ts: iso(epochMs),
      batteryPct,
    })),
    nextFrom: next ? iso(next.epochMs) : null,
  };
}

/** What the IoT platform sends. Devices are loose with types, so a value is read as it is meant. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { requiredText } from './fields';
import { telemetryKeptDays } from './history';

const maxAheadMinutes = 5;

/** Null stands for whatever the device left out or could not measure. */
export interface Reading {
  deviceId: string;
  /** In epoch milliseconds. */
  ts: number;
  lat: number | null;
  lon: number | null;
  batteryPct: number | null;
  speedKmh: number | null;
  locked: boolean | null;
  inRide: boolean | null;
}

export interface Acknowledgement {
  commandId: string;
  deviceId: string;
  ok: boolean;
  /** The device's own words for a failure. */
  error?: string;
}

export type TelemetryMessage = Reading | Acknowledgement;

/** Worded for the platform's developers. It starts with the name of the field at fault. */
export interface Rejection {
  reason: string;
}

const decimal = z.union(
  [z.number(), z.string().trim().regex(z.regexes.number, { abort: true }).transform(Number)],
  'must be a number',
);

const degrees = (limit: number) =>
  decimal.refine((value) => Math.abs(value) <= limit, `must be from -${limit} to ${limit}`);

const flag = z.union(
  [
    z.boolean(),
    z.literal([0, 1]).transform(Boolean),
    z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] }),
  ],
  'must be true or false',
);

/** A number too large to be exact is refused: its last digits are already lost. */
const identifier = z
  .union(
    [z.string(), z.int({ abort: true }).transform(String)],
    'must be text or an exact whole number',
  )
  .pipe(
    z
      .string()
      .trim()
      .regex(/^\P{C}{1,128}$/u, 'must be 1 to 128 printable characters'),
  );

/** As seconds this is the year 5138, and as milliseconds 1973. */
const firstEpochMilliseconds = 1e11;

const instant = z.union(
  [
    z.iso.datetime({ offset: true, abort: true }).transform(Date.parse),
    decimal.transform((epoch) => Math.round(epoch < firstEpochMilliseconds ? epoch * 1000 : epoch)),
    z
      .string()
      .regex(/[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/, { abort: true })
      .transform((text) => parseISO(text).getTime())
      .pipe(z.number()),
  ],
  'must be an ISO 8601 time with its zone, or epoch seconds or milliseconds',
);

const sentReading = z.object(
  {
    deviceId: identifier,
    ts: instant,
    lat: degrees(90).nullish(),
    lon: degrees(180).nullish(),
    battery: decimal.nullish(),
    speedKmh: decimal.nullish(),
    locked: flag.nullish(),
    inRide: flag.nullish(),
  },
  'must be an object',
);

/** Compiled to one function, as it runs for every message. */
const readingSchema = z.compile(sentReading, { strict: true });

const acknowledgementSchema = z.object({
  commandId: identifier,
  deviceId: identifier,
  ok: flag,
  error: requiredText(200).optional().catch(undefined),
});

/** Takes any JSON value, and never throws. */
export function readMessage(raw: unknown, nowMs: number): TelemetryMessage | Rejection {
  if (typeof raw === 'object' && raw !== null && 'commandId' in raw && raw.commandId !== null) {
    const { data, error } = acknowledgementSchema.safeParse(raw);
    return error ? rejectionOf(error) : data;
  }
  const { data, error } = readingSchema.safeParse(raw);
  return error ? rejectionOf(error) : (checkClock(data.ts, nowMs) ?? toReading(data));
}

function rejectionOf({ issues: [issue] }: z.ZodError): Rejection {
  return { reason: `${String(issue?.path[0] ?? 'message')}: ${String(issue?.message)}` };
}

function checkClock(ts: number, nowMs: number): Rejection | undefined {
  if (ts > nowMs + maxAheadMinutes * millisecondsInMinute) {
    return {
      reason: `ts: over ${maxAheadMinutes} minutes in the future; check the device's clock`,
    };
  }
  if (ts < nowMs - telemetryKeptDays * millisecondsInDay) {
    return { reason: `ts: older than the ${telemetryKeptDays} days that are kept` };
  }
  return undefined;
}

function toReading(sent: z.infer<typeof readingSchema>): Reading | Rejection {
  const { deviceId, ts, lat = null, lon = null, battery, speedKmh } = sent;
  if (lat === null && lon !== null) return { reason: 'lat: must come with lon' };
  if (lon === null && lat !== null) return { reason: 'lon: must come with lat' };
  // A receiver with no fix says 0, 0.
  const hasFix = lat !== 0 || lon !== 0;
  return {
    deviceId,
    ts,
    lat: hasFix ? lat : null,
    lon: hasFix ? lon : null,
    batteryPct: isMeasured(battery, 100) ? Math.round(battery) : null,
    speedKmh: isMeasured(speedKmh, 250) ? Math.round(speedKmh * 100) / 100 : null,
    locked: sent.locked ?? null,
    inRide: sent.inRide ?? null,
  };
}

/** A sensor with nothing to say sends a value such as -1 or 255. */
function isMeasured(value: number | null | undefined, max: number): value is number {
  return typeof value === 'number' && value >= 0 && value <= max;
}

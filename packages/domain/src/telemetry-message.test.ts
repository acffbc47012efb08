import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMessage } from './telemetry-message';

const now = Date.parse('2026-05-04T08:12:00Z');
const message = { deviceId: '7731', ts: now, lat: 41.012, lon: 28.976, battery: 42, locked: false };
const read = (fields) => readMessage({ ...message, ...fields }, now);

test.for([
  { deviceId: 7731 },
  { ts: now / 1000 },
  { ts: String(now) },
  { ts: '2026-05-04T08:12:00Z' },
  { ts: '2026-05-04T11:12:00.000000+03:00' },
  { ts: '2026-05-04 11:12:00+0300' },
  { lat: '41.012', battery: ' 42' },
  { battery: 41.6 },
  { locked: 0 },
  { locked: 'False' },
  { speedKmh: -1, inRide: null, commandId: null, firmware: '2.1' },
])('%j is read as it is meant', (fields) => {
  const { battery: batteryPct, ...same } = message;
  expect(read(fields)).toEqual({ ...same, batteryPct, speedKmh: null, inRide: null });
});

test.for([
  { deviceId: undefined },
  { deviceId: '' },
  { deviceId: 'iot\u0000' },
  { deviceId: 2 ** 60 },
  { ts: undefined },
  { ts: '2026-05-04T08:12:00' },
  { ts: '2026-05-04' },
  { ts: '2026-04-31T08:12:00Z' },
  { ts: '04/05/2026 08:12Z' },
  { ts: 1e308 },
  { lat: '41,012' },
  { lat: '' },
  { lat: 91 },
  { lon: null },
  { battery: 'full' },
  { battery: true },
  { locked: 2 },
  { inRide: 'maybe' },
])('%j is rejected by its name', (fields) => {
  expect(read(fields).reason).toMatch(new RegExp(`^${Object.keys(fields)[0]}: (must|over)`));
});

test('reads an acknowledgement, even with an error text that cannot be kept', () => {
  const acknowledgement = { commandId: 'c1', deviceId: 'iot-7731', ok: false };
  expect(readMessage({ ...acknowledgement, error: { code: 7 } }, now)).toEqual(acknowledgement);
  expect(readMessage({ ...acknowledgement, ok: undefined }, now).reason).toMatch(/^ok: /);
});

test('any JSON gives a rejection or a message within bounds', () => {
  const field = fc.constantFrom(...Object.keys(message), 'speedKmh', 'inRide', 'commandId', 'ok');
  const damaged = fc
    .dictionary(field, fc.jsonValue({ maxDepth: 1 }), { maxKeys: 2 })
    .map((fields) => ({ ...message, ...fields }));
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), damaged), (raw) => {
      const result = readMessage(raw, now);
      if (!('ts' in result)) return 'reason' in result || typeof result.ok === 'boolean';
      return Number.isInteger(result.ts) && Math.abs(result.lat) <= 90 && result.batteryPct <= 100;
    }),
    { numRuns: 2000 },
  );
});

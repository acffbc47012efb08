import { expect, test } from 'vitest';
import { isOffline, offlineTest } from './vehicle';

const nowMs = Date.parse('2026-05-04T08:30:00.000Z');

test.each([
  ['2026-05-04T08:00:00.000Z', false],
  ['2026-05-04T07:59:59.999Z', true],
  [null, true],
])('at 08:30, a last report at %s means offline: %s', (lastTelemetryAt, expected) => {
  expect(isOffline({ lastTelemetryAt }, nowMs)).toBe(expected);
  expect(offlineTest(nowMs)({ lastTelemetryAt })).toBe(expected);
});

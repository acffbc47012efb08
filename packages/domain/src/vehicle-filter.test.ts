import { expect, test } from 'vitest';
import { filterFromParams, filterToParams, filterVehicles, isFiltering } from './vehicle-filter';

const now = Date.parse('2026-05-04T08:30:00Z');
const parked = {
  type: 'scooter',
  status: 'available',
  batteryPct: 60,
  lat: 41,
  lon: 29,
  zoneId: '1',
  unitId: '1',
  lastTelemetryAt: '2026-05-04T08:00:00Z',
};
const fleet = [
  { ...parked, id: 'plain' },
  { ...parked, id: 'bike', type: 'bicycle', batteryPct: 20, zoneId: '2', unitId: '2' },
  { ...parked, id: 'flat', status: 'needs_charging', batteryPct: 0 },
  { ...parked, id: 'stray', zoneId: null, lastTelemetryAt: '2026-05-04T07:59:59Z' },
  {
    ...parked,
    id: 'new',
    batteryPct: null,
    lat: null,
    lon: null,
    zoneId: null,
    lastTelemetryAt: null,
  },
];

test.each([
  [{ statuses: [], zoneIds: [] }, ['plain', 'bike', 'flat', 'stray', 'new']],
  [{ type: 'bicycle' }, ['bike']],
  [{ statuses: ['needs_charging', 'in_use'] }, ['flat']],
  [{ batteryMax: 0 }, ['flat']],
  [{ batteryMin: 11, batteryMax: 20 }, ['bike']],
  [{ zoneIds: ['1'] }, ['plain', 'flat']],
  [{ outsideZones: true }, ['stray']],
  [{ outsideZones: false, unitIds: ['1'] }, ['plain', 'flat']],
  [{ offline: true }, ['stray', 'new']],
])('%j keeps %j', (filter, ids) => {
  expect(filterVehicles(fleet, filter, now).map(({ id }) => id)).toEqual(ids);
});

test('a filter survives a URL, zero and false included', () => {
  const filter = { statuses: ['in_use', 'collected'], batteryMax: 0, outsideZones: false };
  expect(filterFromParams(filterToParams(filter))).toEqual(filter);
  expect(isFiltering({ batteryMax: 0 })).toBe(true);
  expect(isFiltering({ statuses: [], type: undefined })).toBe(false);
});

test('a mistyped part of a URL is dropped and the rest kept', () => {
  const params = { type: 'tram', batteryMax: 'low', offline: 'maybe', zoneIds: ['4', '7'] };
  expect(filterFromParams(params)).toEqual({ zoneIds: ['4', '7'] });
});

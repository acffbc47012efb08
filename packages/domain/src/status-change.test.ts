import { expect, test } from 'vitest';
import { statusAfterReport } from './report';
import { checkStatusChange, overrules, statusByHand } from './status-change';
import { vehicleStatuses } from './vehicle';

const plain = { role: 'operator', inActiveCollectionBatch: false, seriousReportIds: [] };
const broken = { seriousReportIds: ['a', 'b'] };

test.each([
  [{ status: 'in_use' }, { role: 'admin' }, 'inUseByTelemetry'],
  [{ status: 'out_of_service' }, {}, 'noteRequired'],
  [{ status: 'out_of_service', note: ' \n' }, {}, 'noteRequired'],
  [{ status: 'out_of_service', note: 'In the river' }, {}, undefined],
  [{ status: 'collected' }, {}, 'notInCollectionBatch'],
  [{ status: 'collected' }, { inActiveCollectionBatch: true }, undefined],
  [{ status: 'collected' }, { role: 'lead' }, undefined],
  [{ status: 'available' }, broken, 'seriousReportOpen'],
  [{ status: 'low_battery' }, broken, 'seriousReportOpen'],
  [{ status: 'available', resolveReportIds: ['a'] }, broken, 'seriousReportOpen'],
  [{ status: 'available', resolveReportIds: ['b', 'a'] }, broken, undefined],
  [{ status: 'to_collect' }, broken, undefined],
])('%j with %j gives %s', (choice, facts, code) => {
  expect(checkStatusChange(choice, { ...plain, ...facts })?.code).toBe(code);
});

test.each([
  [null, 'available'],
  [15, 'available'],
  [14, 'low_battery'],
  [4, 'needs_charging'],
])('available by hand at a battery of %s is %s', (batteryPct, status) => {
  expect(statusByHand({ batteryPct }, 'available', '1')).toEqual({ status, holderId: null });
});

test('a high-severity report holds every vehicle that is not already off the street', () => {
  const kept = vehicleStatuses.filter((status) => statusAfterReport(status, 'high') === status);
  expect(kept).toEqual(['needs_maintenance', 'in_maintenance', 'collected', 'out_of_service']);
  expect(statusAfterReport('in_use', 'high')).toBe('needs_maintenance');
  expect(statusAfterReport('available', 'medium')).toBe('available');
});

const time = (minute) => `2026-05-04T08:${minute}:00Z`;

test.each([
  ['an ordinary next step', {}, {}, false],
  ['made on a stale screen', { seenStatus: 'available' }, {}, true],
  ['made before the other arrived', {}, { receivedAt: time(30) }, true],
  ['by the same person', { seenStatus: 'available', staffId: '1' }, {}, false],
  ['to the same status', { seenStatus: 'available', to: 'to_collect' }, {}, false],
])('a change that is %s', (_, change, standing, expected) => {
  expect(
    overrules(
      { from: 'to_collect', to: 'in_maintenance', staffId: '2', at: time(20), ...change },
      { to: 'to_collect', staffId: '1', at: time(10), receivedAt: time(10), ...standing },
    ),
  ).toBe(expected);
});

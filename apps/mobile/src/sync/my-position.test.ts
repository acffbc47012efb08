import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MyPositionStore } from './my-position';

const fix = { lat: 41.012, lon: 28.976, accuracyM: 8 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function watching() {
  const watches = new Set<(reading: unknown) => void>();
  const store = new MyPositionStore({
    watch(hear) {
      watches.add(hear);
      return () => watches.delete(hear);
    },
  });
  const leave = store.subscribe(() => undefined);
  return { store, watches, leave, say: (reading) => watches.forEach((hear) => hear(reading)) };
}

test('a request that never returns is given up on, and a late fix is still taken', () => {
  const { store, say } = watching();
  expect(store.get().status).toBe('locating');
  vi.advanceTimersByTime(10_000);
  expect(store.get().status).toBe('unavailable');
  say(fix);
  expect(store.get()).toEqual({ status: 'found', position: fix });
});

test('the last fix outlasts silence and a lost signal, but not a withdrawn permission', () => {
  const { store, say } = watching();
  say(fix);
  vi.advanceTimersByTime(60_000);
  say('unavailable');
  expect(store.get().position).toEqual(fix);
  say('denied');
  expect(store.get()).toEqual({ status: 'denied', position: null });
});

test('screens share one watch, which ends with the last of them', () => {
  const { store, watches, leave } = watching();
  const leaveToo = store.subscribe(() => undefined);
  leave();
  expect(watches.size).toBe(1);
  leaveToo();
  expect(watches.size).toBe(0);
});

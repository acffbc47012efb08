import { expect, test, vi } from 'vitest';
import { Cache } from './cache';
import { FleetCache } from './fleet-cache';
import { FleetStore } from './fleet-store';

const vehicle = (id, version = 1) => ({ id: String(id), version });
const onThreePages = [1, 999, 1000, 12_345].map((id) => vehicle(id));

function newDevice() {
  const disk = new Map();
  const set = vi.fn(async (key, text) => disk.set(key, text));
  const remove = async (key) => disk.delete(key);
  async function start() {
    const fleet = new FleetStore();
    const copy = new FleetCache(
      fleet,
      await Cache.open({ entries: async () => [...disk], set, remove }, '1'),
    );
    return { fleet, copy, updatedAt: copy.restore() };
  }
  return { disk, set, start };
}

test('a start finds the last snapshot, in order and without those that it dropped', async () => {
  const device = newDevice();
  const first = await device.start();
  first.fleet.replace(onThreePages.toReversed());
  await first.copy.save({ updatedAt: 1 });

  const second = await device.start();
  expect(second.fleet.all()).toEqual(onThreePages);
  second.fleet.replace([vehicle(999, 2)]);
  await second.copy.save({ updatedAt: 2 });

  const third = await device.start();
  expect([third.fleet.all(), third.updatedAt]).toEqual([[vehicle(999, 2)], 2]);
});

test('only the pages that have changed are written', async () => {
  const device = newDevice();
  const { fleet, copy } = await device.start();
  fleet.replace(onThreePages);
  await copy.save({ updatedAt: 1 });
  device.set.mockClear();

  fleet.apply({ vehicles: [vehicle(1), vehicle(1000, 2)] });
  await copy.save({ updatedAt: 2 });
  const written = device.set.mock.calls.map(([, text]) => JSON.parse(text));
  expect(written).toEqual([[vehicle(1000, 2)], { updatedAt: 2 }]);
});

test('a copy that lacks a page does not pass for the fleet, and the next save mends it', async () => {
  const device = newDevice();
  const { fleet, copy } = await device.start();
  fleet.replace(onThreePages);
  vi.spyOn(console, 'warn').mockReturnValueOnce();
  device.set.mockRejectedValueOnce(new Error('The disk is full'));
  await copy.save({ updatedAt: 1 });
  expect((await device.start()).fleet.isLoaded).toBe(false);

  await copy.save({ updatedAt: 2 });
  expect((await device.start()).fleet.all()).toEqual(onThreePages);
});

test("the first release's copy opens with no signal, and is kept in pages from then on", async () => {
  const { disk, start } = newDevice();
  disk.set('2/1/fleet', JSON.stringify({ updatedAt: 7, vehicles: onThreePages }));
  disk.set('2/1/fleet/newer', JSON.stringify([vehicle(1, 2)]));
  const first = await start();
  await expect.poll(() => disk.has('2/1/fleet') || disk.has('2/1/fleet/newer')).toBe(false);

  for (const { fleet, updatedAt } of [first, await start()]) {
    expect([fleet.all(), updatedAt]).toEqual([onThreePages.with(0, vehicle(1, 2)), 7]);
  }
});

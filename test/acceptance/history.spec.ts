import { TZDate } from '@date-fns/tz';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { seedHistory } from '../support/history';
import { pixelsOf } from '../support/map-pixels';
import { offset } from '../support/seeder';

const lineColor = '#08636F';
const dayMs = 86_400_000;

test('Check 11: a day of telemetry is a line, with timestamps on tap', async ({
  server,
  page,
  open,
  timezoneId,
}) => {
  const { omar, vehicles } = await crewOf(server, { vehicleCount: 1 });
  const startMs = Date.now() - dayMs;
  // North-east for twelve hours, then south-east.
  await seedHistory(server, vehicles[0], { startMs, everyMs: 5000, count: 17_280 }, (share) => ({
    ...offset({ east: 4000 * share, north: -3000 * Math.abs(share - 0.5) }),
    batteryPct: Math.round(90 - 80 * share),
  }));
  const earlierMs = new TZDate(Date.now() - 3 * dayMs, timezoneId).setHours(10, 0, 0, 0);
  await seedHistory(server, vehicles[0], { startMs: earlierMs, everyMs: 60_000, count: 91 }, () =>
    offset({}),
  );

  await open(omar, `/vehicles/${vehicles[0].id}`);
  await page.getByRole('radio', { name: 'IoT history' }).click();
  await expect(page.getByRole('img', { name: 'Battery from 90% to 10%' })).toBeVisible();
  const map = page.getByRole('region', { name: 'Map of the positions reported' });
  await expect.poll(async () => (await pixelsOf(map, lineColor)).length).toBeGreaterThan(300);

  const line = await pixelsOf(map, lineColor);
  const xs = line.map(({ x }) => x);
  const [peak] = line;
  expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(250);
  expect(peak.x).toBeCloseTo((Math.max(...xs) + Math.min(...xs)) / 2, -1);

  const readout = page.getByRole('status').filter({ hasText: 'Battery' });
  await page.mouse.click(peak.x, peak.y - 10);
  await expect(readout).toContainText('Battery 50%');
  const [hours, minutes] = /\d+:\d\d/
    .exec(await readout.innerText())[0]
    .split(':')
    .map(Number);
  const turn = new TZDate(startMs + dayMs / 2, timezoneId);
  const minutesOff = Math.abs((hours - turn.getHours()) * 60 + minutes - turn.getMinutes());
  expect(Math.min(minutesOff, 24 * 60 - minutesOff)).toBeLessThanOrEqual(5);

  const days = page.getByRole('button', { name: /^\w{3},? \d+ \w+$/ });
  await expect(days).toHaveCount(8);
  await days.nth(3).click();
  await expect(readout).toContainText('10:00 to 11:30');
  await page.reload();
  await expect(readout).toContainText('10:00 to 11:30');
  await days.last().click();
  await expect(page.getByText('No positions')).toBeVisible();
});

import { expect, test } from 'vitest';
import { cameraFor, positionAt, viewportOf, zooms } from './camera';

const phone = { width: 390, height: 770 };
const center = { lat: 41.012, lon: 28.976 };

test('a point is shown in the middle of what the padding leaves', () => {
  const camera = cameraFor({ center }, phone, { top: 100, bottom: 370 });
  const shown = positionAt(camera, phone, { x: 195, y: 250 });
  expect(shown.lat).toBeCloseTo(center.lat, 8);
  expect(shown.lon).toBeCloseTo(center.lon, 8);
});

test('a fitted box fills its tighter direction, less the margin', () => {
  const camera = cameraFor({ bounds: [28.9, 41, 29.1, 41.01] }, phone);
  expect(positionAt(camera, phone, { x: 36, y: 0 }).lon).toBeCloseTo(28.9, 8);
  const [, south, , north] = viewportOf(camera, phone).bounds;
  expect(south).toBeLessThan(41);
  expect(north).toBeGreaterThan(41.01);
});

test('a box of one point, under padding larger than the map, still gives a camera', () => {
  const camera = cameraFor({ bounds: [29, 41, 29, 41] }, phone, { top: 900, bottom: 900 });
  expect(camera.zoom).toBe(zooms.fit);
  expect(camera.center.lat).toBeCloseTo(41, 8);
});

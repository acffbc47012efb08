import { expect, test } from 'vitest';
import { project, unproject } from '../../map/camera';
import { clearZooms } from './clear-zooms';

test('the sooner of two close stops is always clear, and the later one only when zoomed in', () => {
  const first = { lat: 41, lon: 29 };
  const { x, y } = project(first, 14);
  const beside = unproject({ x: x + 6, y }, 14);
  expect(clearZooms([first, beside, first], 24)).toEqual([-Infinity, expect.closeTo(16), Infinity]);
});

import { expect, test } from 'vitest';
import { project, unproject } from '../../map/camera';
import { marksOf, markText } from './stop-marks';

const origin = project({ lat: 41, lon: 29 }, 14);

/** Stops so many pixels east of each other at zoom 14. */
function textsAt(zoom, pixels) {
  const stops = pixels.map((x, order) => ({
    order,
    ...unproject({ ...origin, x: origin.x + x }, 14),
  }));
  return marksOf(stops, zoom).map(markText).sort();
}

test('stops that would cover each other share a mark, and part when zoomed in', () => {
  expect(textsAt(14, [0, 100, 110, 120, 300])).toEqual(['1', '2–4', '5']);
  expect(textsAt(16, [0, 100, 110, 120, 300])).toEqual(['1', '2', '3', '4', '5']);
});

test('a place that the route passes twice names the sooner stop', () => {
  expect(textsAt(14, [0, 100, 200, 100])).toEqual(['1', '2 +1', '3']);
});

test('a mark that has grown takes in the neighbour that it now covers', () => {
  expect(textsAt(14, [0, 100, 128])).toEqual(['1', '2', '3']);
  expect(textsAt(14, [0, 100, 128, 130])).toEqual(['1', '2–4']);
});

import { expect, test } from 'vitest';
import { Sightings } from './sightings';

const frames = (texts: string, fromMs: number, seconds = 1) =>
  Array.from({ length: 30 * seconds }, (_, n) =>
    [...texts].map((text) => [text, fromMs + n * 33]),
  ).flat();

const scansIn = (sightings: Sightings, ...runs) =>
  runs
    .flat()
    .filter(([text, ms]) => sightings.isNew(text, ms))
    .map(([text]) => text);

test('a code counts once each time that it comes into view', () => {
  const runs = [frames('A', 0), frames('B', 1000), frames('A', 6000)];
  expect(scansIn(new Sightings(), ...runs)).toEqual(['A', 'B', 'A']);
});

test('two codes that stay in view together count once each', () => {
  expect(scansIn(new Sightings(), frames('AB', 0, 10))).toEqual(['A', 'B']);
});

test('the code that was in view before a break does not count again, but another does', () => {
  const sightings = new Sightings();
  sightings.isNew('A', 0);
  sightings.resume(60_000);
  expect(scansIn(sightings, frames('A', 61_000), frames('C', 62_000))).toEqual(['C']);
});

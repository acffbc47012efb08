import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSticker } from './sticker';

const patterns = [
  'https://go.fleet.example/v/{code}',
  'https://fleet.example/ride?city=7&id={code}',
  'https://fleet.example/{code}/unlock/',
  'FLEET:{code}',
];

test.for([
  'K7Q2',
  'k7q2 ',
  'https://go.fleet.example/v/K7Q2/?src=sticker',
  'HTTP://GO.FLEET.EXAMPLE/V/K7Q2#top',
  'https://fleet.example/ride?id=K7Q2',
  'https://fleet.example/ride/?rideid=9&id=k7q2&src=sticker',
  'https://fleet.example/K7Q2/unlock',
  'fleet:K7Q2\n',
])('%j is K7Q2', (text) => {
  expect(readSticker(text, patterns)).toEqual({ code: 'K7Q2', isFleetCode: true });
});

test.for([
  'https://rival.example/K7Q2',
  'https://go.fleet.example.rival.example/v/K7Q2',
  'https://go-fleet.example/v/K7Q2',
  'https://rival.example/?next=https://go.fleet.example/v/K7Q2',
  'https://go.fleet.example/v/',
  'https://go.fleet.example/v/K7Q2/terms',
  'WIFI:S:Depot;T:WPA;P:K7Q2;;',
  'www.rival.example',
  '',
])('%j is not a fleet code', (text) => {
  expect(readSticker(text, patterns).isFleetCode).toBe(false);
});

test('reads any text with any pattern', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.webUrl());
  fc.assert(
    fc.property(anyText, anyText, anyText, (text, before, after) => {
      const { code } = readSticker(text, [`${before}{code}${after}`]);
      expect(text.toUpperCase()).toContain(code);
    }),
  );
});

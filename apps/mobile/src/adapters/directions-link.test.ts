import { expect, test } from 'vitest';
import { directionsLink } from './directions-link';

test('a browser gets directions to the point, written with no exponent', () => {
  expect(directionsLink('web', { lat: 51.4779, lon: -9e-7 }, 'foot')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=51.477900,-0.000001&travelmode=walking',
  );
});

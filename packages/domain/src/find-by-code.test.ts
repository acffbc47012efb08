import { expect, test } from 'vitest';
import { findByCode } from './find-by-code';

test('the whole code comes first, then its start, then any part', () => {
  const fleet = ['AK7Q', 'ZZ99', 'K7Q2', 'K7Q'].map((qrCode) => ({ qrCode }));
  expect(findByCode(fleet, ' k7q ').map(({ qrCode }) => qrCode)).toEqual(['K7Q', 'K7Q2', 'AK7Q']);
});

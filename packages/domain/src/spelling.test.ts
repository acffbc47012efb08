import { expect, test } from 'vitest';
import { caseless, searchFor } from './spelling';

test('dotted and dotless i match in either case', () => {
  expect(caseless('KADIKÖY')).toBe(caseless('Kadıköy'));
  expect(caseless('İzmir')).toBe(caseless('izmir'));
});

test.each(['irem', 'IREM', 'ışık', ' ISIK '])('a search for "%s" finds İrem Işık', (typed) => {
  expect(['İrem Işık', 'Omar'].filter(searchFor(typed))).toEqual(['İrem Işık']);
});

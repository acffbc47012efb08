import { expect, test } from 'vitest';
import { draftOf, moveStop } from './draft';

const east = (hundredths) => ({ lat: 41, lon: 29 + hundredths / 100 });
const [a, b, c, d] = [1, 2, 3, 4].map((n) => ({ vehicleId: `${n}`, tasks: [], ...east(n) }));
const route = (staffId, stops) => ({ staffId, start: east(0), stops });
const draft = draftOf({
  routes: [route('omar', [a, c]), route('pia', [b]), route('sam', [])],
  waiting: [d],
});

test('a moved stop goes where it is the least detour, and only the two routes change', () => {
  const { routes, isEdited } = moveStop(draft, b, 'omar');
  expect(routes.map(({ stops }) => stops)).toEqual([[a, b, c], [], []]);
  expect(routes.map(({ legs }) => legs.length)).toEqual([3, 0, 0]);
  expect(routes[2]).toBe(draft.routes[2]);
  expect(isEdited).toBe(true);
});

test('a stop moves between a crew and the work left for later', () => {
  const swapped = moveStop(moveStop(draft, a, null), d, 'omar');
  expect(swapped.routes[0].stops).toEqual([c, d]);
  expect(swapped.waiting).toEqual([a]);
  expect(moveStop(draft, a, 'omar')).toBe(draft);
});

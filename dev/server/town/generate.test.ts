import { expect, test } from 'vitest';
import { generateTown } from './generate';
import { osmXml } from './osm-xml';
import { pairs } from './plane';

const town = generateTown();

function reachedFromFirst(links) {
  const next = new Map(links.flat().map((node) => [node, []]));
  for (const [from, to] of links) next.get(from).push(to);
  const reached = new Set([links[0][0]]);
  for (const node of reached) for (const to of next.get(node)) reached.add(to);
  return reached;
}

test('the town is the same every time', () => {
  expect(osmXml(generateTown())).toBe(osmXml(town));
});

test('a van that obeys the one-way streets can drive between any two points', () => {
  const links = town.roads.flatMap(({ nodes, oneWay }) => [
    ...pairs(nodes),
    ...(oneWay ? [] : pairs(nodes.toReversed())),
  ]);
  const { size } = new Set(links.flat());

  expect(town.roads.some((road) => road.oneWay)).toBe(true);
  expect(reachedFromFirst(links).size).toBe(size);
  expect(reachedFromFirst(links.map((link) => link.toReversed())).size).toBe(size);
});

test('five bridges cross the river', () => {
  const bridges = new Set(town.roads.filter((road) => road.bridge).map((road) => road.name));
  expect(bridges.size).toBe(5);
});

test('no two houses share an address', () => {
  const written = town.addresses.map(({ street, housenumber }) => `${street} ${housenumber}`);
  expect(new Set(written).size).toBe(written.length);
});

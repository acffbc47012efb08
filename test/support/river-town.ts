import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { offset } from './seeder';

/** The corner so many blocks of 100 m east and north of the centre. */
export const corner = (x: number, y: number) => offset({ east: x * 100, north: y * 100 });

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/**
 * A grid from corner (0, 0) to (15, 10), as OpenStreetMap XML. A river runs between x = 7 and 8,
 * with a road bridge at `bridgeY` and a footbridge at y = 0. West Lane, at x = 0, is one-way north.
 * Island Road, at x = 40, joins nothing.
 */
export function riverTown({ bridgeY = 10 } = {}) {
  const nodes = new Map<number, string>();
  const ways: string[] = [];
  const tagged = (tags) =>
    Object.entries(tags)
      .map(([k, v]) => `<tag k="${k}" v="${v}"/>`)
      .join('');

  function node([x, y], tags = {}) {
    const id = 1 + x * 10_000 + y * 10;
    const { lat, lon } = corner(x, y);
    nodes.set(id, `<node id="${id}" lat="${lat}" lon="${lon}">${tagged(tags)}</node>`);
    return id;
  }
  function way(points, tags) {
    const refs = points.map((point) => `<nd ref="${node(point)}"/>`).join('');
    return ways.push(`<way id="${ways.length + 1}">${refs}${tagged(tags)}</way>`);
  }
  const eastward = (xs, y, tags) =>
    way(
      xs.map((x) => [x, y]),
      { highway: 'residential', ...tags },
    );
  const northward = (x, tags) =>
    way(
      range(0, 10).map((y) => [x, y]),
      { highway: 'residential', ...tags },
    );
  const block = (x, y, tags) =>
    way(
      [0, 1, 2, 3, 0].map((turn) => [x + (turn % 3 ? 1 : 0), y + (turn >> 1)]),
      tags,
    );

  for (const y of range(0, 10)) for (const xs of [range(0, 7), range(8, 15)]) eastward(xs, y, {});
  for (const x of range(1, 15)) northward(x, {});
  northward(0, { name: 'West Lane', oneway: 'yes' });
  northward(40, { name: 'Island Road' });
  eastward([7, 8], bridgeY, {});
  eastward([7, 8], 0, { highway: 'footway' });

  node([2.5, 2.1], { 'addr:street': 'Mill Street', 'addr:housenumber': '7' });
  block(4, 4, { building: 'yes', 'addr:street': 'Mill Street', 'addr:housenumber': '9' });
  const outer = block(10, 6, {});
  const park = `<relation id="1"><member type="way" ref="${outer}" role="outer"/>${tagged({ type: 'multipolygon', name: 'Heron &amp; Reed Park' })}</relation>`;

  const sortedNodes = [...nodes].sort(([a], [b]) => a - b).map(([, xml]) => xml);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...sortedNodes,
    ...ways,
    park,
    '</osm>',
  ].join('\n');
}

/** Puts a file in the server's data folder, which goes when the server stops. */
export async function fileOn({ env }, name: string, content: string | Buffer) {
  const path = join(env.DATA_DIR, name);
  await writeFile(path, content);
  return path;
}

import type { Position } from '@fleet/domain/geo';
import type { Outline, Town } from './generate';

type Tags = Record<string, string | false | undefined>;

const speedLimits = { primary: '50', secondary: '40', residential: '30' };

/** The generator's names hold only letters and spaces, so nothing needs escaping. */
function tagsXml(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => (value ? `<tag k="${key}" v="${value}"/>` : ''))
    .join('');
}

/** The town as an OpenStreetMap extract, which `fleet import area` reads like any other. */
export function osmXml(town: Town): string {
  const nodeIds = new Map<Position, number>();
  const nodes: string[] = [];
  const ways: string[] = [];

  function node(at: Position, tags: Tags = {}): number {
    const id = nodeIds.get(at) ?? nodes.length + 1;
    if (!nodeIds.has(at)) {
      nodeIds.set(at, id);
      nodes.push(
        `<node id="${id}" version="1" lat="${at.lat}" lon="${at.lon}">${tagsXml(tags)}</node>`,
      );
    }
    return id;
  }
  function way(path: Position[], tags: Tags): void {
    const refs = path.map((at) => `<nd ref="${node(at)}"/>`).join('');
    ways.push(`<way id="${ways.length + 1}" version="1">${refs}${tagsXml(tags)}</way>`);
  }
  const area = (ring: Outline, tags: Tags) =>
    way([...ring.slice(0, -1), ...ring.slice(0, 1)], tags);

  for (const road of town.roads) {
    way(road.nodes, {
      highway: road.kind,
      name: road.name,
      maxspeed: speedLimits[road.kind],
      oneway: road.oneWay && 'yes',
      bridge: road.bridge && 'yes',
    });
  }
  area(town.river.outline, { natural: 'water', water: 'river', name: town.river.name });
  for (const pond of town.ponds) area(pond, { natural: 'water', water: 'pond' });
  for (const { name, outline } of town.parks) area(outline, { leisure: 'park', name });
  for (const address of town.addresses) {
    node(address, {
      'addr:street': address.street,
      'addr:housenumber': address.housenumber,
      'addr:city': 'Sampletown',
    });
  }

  const head = ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6" generator="fleet">'];
  return [...head, ...nodes, ...ways, '</osm>', ''].join('\n');
}

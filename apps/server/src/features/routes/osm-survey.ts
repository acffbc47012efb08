/** A file lists nodes, then ways, then relations, and only nodes have positions: so three readings. */
import { middleOf, namesAPlace, readAddress } from '@fleet/domain/address-record';
import type { AddressEntry } from '../geocoder/store-addresses';
import { osmElements, type OsmElement, type Tags } from './osm-elements';

export interface Survey {
  nodeCount: number;
  roadCount: number;
  /** Named or numbered relations, such as a building with a courtyard, by their first outer way. */
  relationsByWay: Map<number, OsmElement>;
}

interface Outline {
  where: string;
  tags: Tags;
  nodes: number[];
}

export async function surveyOsm(file: string): Promise<Survey> {
  const survey: Survey = { nodeCount: 0, roadCount: 0, relationsByWay: new Map() };
  for await (const elements of osmElements(file)) {
    for (const element of elements) {
      const { type, tags, members } = element;
      if (type === 'node') survey.nodeCount++;
      if (type === 'way' && tags?.highway) survey.roadCount++;
      if (tags?.type === 'multipolygon' && namesAPlace(tags)) {
        const outer = members?.find((member) => member.type === 'way' && member.role === 'outer');
        if (outer) survey.relationsByWay.set(outer.ref, element);
      }
    }
  }
  return survey;
}

export async function* osmAddresses(
  file: string,
  survey: Survey,
  onRead: (share: number) => void,
): AsyncIterable<AddressEntry> {
  const outlines = await readOutlines(file, survey);
  const points = new Map<number, [lon: number, lat: number] | undefined>();
  for (const { nodes } of outlines) for (const node of nodes) points.set(node, undefined);

  let nodesRead = 0;
  for await (const elements of osmElements(file)) {
    for (const { type, id, tags, lat = NaN, lon = NaN } of elements) {
      if (type !== 'node') continue;
      nodesRead++;
      if (points.has(id)) points.set(id, [lon, lat]);
      if (tags && namesAPlace(tags))
        yield { where: `Node ${id}`, reading: readAddress(tags, [lon, lat]) };
    }
    onRead(nodesRead / survey.nodeCount / 2);
  }

  for (const [index, { where, tags, nodes }] of outlines.entries()) {
    // An extract leaves out the nodes beyond its edge.
    const known = nodes.map((node) => points.get(node)).filter((point) => point !== undefined);
    if (known.length > 0) yield { where, reading: readAddress(tags, middleOf(known)) };
    onRead((1 + index / outlines.length) / 2);
  }
  onRead(1);
}

async function readOutlines(file: string, { relationsByWay }: Survey): Promise<Outline[]> {
  const outlines: Outline[] = [];
  for await (const elements of osmElements(file)) {
    for (const { type, id, tags, refs: nodes = [] } of elements) {
      if (type !== 'way') continue;
      if (tags && namesAPlace(tags)) outlines.push({ where: `Way ${id}`, tags, nodes });
      const relation = relationsByWay.get(id);
      if (relation?.tags)
        outlines.push({ where: `Relation ${relation.id}`, tags: relation.tags, nodes });
    }
  }
  return outlines;
}

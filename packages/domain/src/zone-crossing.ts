import { at } from './at';
import type { Position } from './geo';
import type { ZoneGeometry } from './zone';
import { ownStretches } from './zone-change';
import { boundsOfEdge, boundsOfLines, edgesNear, edgesOf, indexOf, type Edge } from './zone-edges';

/**
 * A place where a ring crosses itself. Touching is not crossing. What `before` already had is let
 * be, so that an imported boundary with a flaw can still be edited elsewhere.
 */
export function findCrossing(geometry: ZoneGeometry, before?: ZoneGeometry): Position | undefined {
  const replaced = before ? ownStretches(before, geometry) : [];
  const oldEdges = new Set(replaced.flatMap(({ stretch }) => edgesOf(stretch)).map(String));
  for (const { ring, stretch } of ownStretches(geometry, before)) {
    const newEdges = edgesOf(stretch).filter((edge) => !oldEdges.has(String(edge)));
    const crossing = crossingOf(edgesNear(boundsOfLines([stretch]), ring), newEdges);
    if (crossing) return crossing;
  }
  return undefined;
}

/** Turf's `kinks` tries every pair of edges, which takes seconds for a city's boundary. */
function crossingOf(edges: Edge[], newEdges: Edge[]): Position | undefined {
  if (newEdges.length === 0) return undefined;
  const index = indexOf(edges.map(boundsOfEdge));
  for (const edge of newEdges) {
    for (const near of index.search(...boundsOfEdge(edge))) {
      const crossing = whereCrosses(edge, at(edges, near));
      if (crossing) return crossing;
    }
  }
  return undefined;
}

/** Two edges cross when each has the other's ends on opposite sides. */
function whereCrosses(edge: Edge, other: Edge): Position | undefined {
  const [start, end] = sidesOf(edge, other);
  const [otherStart, otherEnd] = sidesOf(other, edge);
  if (start * end >= 0 || otherStart * otherEnd >= 0) return undefined;

  const [lon1, lat1, lon2, lat2] = edge;
  const share = start / (start - end);
  return { lon: lon1 + share * (lon2 - lon1), lat: lat1 + share * (lat2 - lat1) };
}

/** How far to the left of the line each end of the edge lies. */
function sidesOf(edge: Edge, [lon1, lat1, lon2, lat2]: Edge): [number, number] {
  const side = (lon: number, lat: number) =>
    (lon2 - lon1) * (lat - lat1) - (lat2 - lat1) * (lon - lon1);
  return [side(edge[0], edge[1]), side(edge[2], edge[3])];
}

import type { Position } from '@fleet/domain/geo';
import { onEarth, river } from './landscape';
import { aheadOn, between, leftOf, pairs, pointOn, subdivided, type Point } from './plane';
import { quayDistance, type Street, type StreetKind, type Stretch } from './street-plan';

export interface Road {
  name: string;
  kind: StreetKind;
  oneWay: boolean;
  bridge: boolean;
  /** Roads that meet hold the very same object. */
  nodes: Position[];
}

const nodeEveryM = 45;

function junction(a: Stretch, b: Stretch): Point | undefined {
  const [first, second] = [a.street.line, b.street.line];
  const slope = Math.sin(first.angle - second.angle);
  if (Math.abs(slope) < 1e-6) return undefined;
  const point = pointOn(first, -leftOf(second, first.origin) / slope);
  const isOn = ({ street, from, to }: Stretch) => {
    const ahead = aheadOn(street.line, point);
    return ahead > from - 0.01 && ahead < to + 0.01;
  };
  return isOn(a) && isOn(b) ? point : undefined;
}

/** Each stretch's ends and junctions, in order. */
function corners(stretch: Stretch, all: Stretch[]): Point[] {
  const { street, from, to } = stretch;
  const junctions = all.map((other) => junction(stretch, other)).filter((point) => !!point);
  return [pointOn(street.line, from), ...junctions, pointOn(street.line, to)].sort(
    (a, b) => aheadOn(street.line, a) - aheadOn(street.line, b),
  );
}

/** The path in runs that are all bridge or all on land. */
function splitAtQuays(path: Point[]) {
  const runs: { bridge: boolean; path: Point[] }[] = [];
  for (const [a, b] of pairs(path)) {
    const bridge = Math.abs(leftOf(river.line, between(a, b, 0.5))) < quayDistance - 1;
    const last = runs.at(-1);
    if (last?.bridge === bridge) last.path.push(b);
    else runs.push({ bridge, path: [a, b] });
  }
  return runs;
}

export function buildRoads(stretches: Stretch[]): Road[] {
  const known = new Map<string, Position>();
  function nodeAt(point: Point): Position {
    const position = onEarth(point);
    const key = `${position.lat} ${position.lon}`;
    const node = known.get(key) ?? position;
    known.set(key, node);
    return node;
  }

  const roadsOf = (street: Street, path: Point[]) =>
    splitAtQuays(path).map((run) => ({
      name: run.bridge ? (street.bridge ?? street.name) : street.name,
      kind: street.kind,
      oneWay: street.oneWay ?? false,
      bridge: run.bridge,
      nodes: [...new Set(subdivided(run.path, nodeEveryM).map(nodeAt))],
    }));
  return stretches
    .flatMap((stretch) => roadsOf(stretch.street, corners(stretch, stretches)))
    .filter(({ nodes }) => nodes.length > 1);
}

/** Within one city, the earth is flat enough. */
import type { Position } from '@fleet/domain/geo';
import type { Point } from './plane';

const perDegreeNorth = 111_195;
const perDegreeEast = ({ lat }: Position) => perDegreeNorth * Math.cos((lat * Math.PI) / 180);
const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

/** The position so many metres east and north of another, to a tenth of a metre. */
export function shifted(from: Position, [east, north]: Point): Position {
  return {
    lat: rounded(from.lat + north / perDegreeNorth),
    lon: rounded(from.lon + east / perDegreeEast(from)),
  };
}

export function offset(from: Position, to: Position): Point {
  return [(to.lon - from.lon) * perDegreeEast(from), (to.lat - from.lat) * perDegreeNorth];
}

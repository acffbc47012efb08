import type { MultiPolygon, Polygon } from 'geojson';

export type ZoneGeometry = Polygon | MultiPolygon;

export interface Zone {
  id: string;
  name: string;
  unitId: string;
  geometry: ZoneGeometry;
  /** Null when the zone was imported on the command line. */
  createdBy: string | null;
}

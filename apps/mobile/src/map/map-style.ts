import type { MapStyle } from './engine/engine';
import { mapFontName } from './map-font';

/** From the bottom up. A layer keeps its place among these whenever it is mounted. */
export const levels = ['areas', 'lines', 'points', 'labels'] as const;
export type Level = (typeof levels)[number];

export const ceilingOf = (level: Level) => `top-of-${level}`;

/** Stands in for a base map that has not loaded, or cannot. */
export function plainStyle(color: string): MapStyle {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'plain-ground', type: 'background', paint: { 'background-color': color } }],
  };
}

/** Adds what the app's own layers need to any base style. */
export function withOverlaySupport(base: MapStyle, fontUrl: string): MapStyle {
  return {
    ...base,
    'font-faces': { ...base['font-faces'], [mapFontName]: [{ url: fontUrl }] },
    layers: [
      ...base.layers,
      ...levels.map((level) => ({
        id: ceilingOf(level),
        type: 'background' as const,
        layout: { visibility: 'none' as const },
      })),
    ],
  };
}
